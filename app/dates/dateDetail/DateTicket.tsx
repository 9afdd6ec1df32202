import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Column } from "@/components/Column";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { Touchable } from "@/components/Touchable";
import { sizes } from "@/constants/layout";
import { formatRelativeDate, formatTime } from "@/domain/formatTime";
import { useIsNarrowScreen } from "@/hooks/useIsNarrowScreen";

import { DateVenueCover } from "../DateVenueCover";
import type { DateView } from "./DateView";
import { TicketGuests } from "./TicketGuests";
import { TicketPerforation } from "./TicketPerforation";

export function DateTicket(view: DateView): ReactElement {
  const navigation = useNavigation();
  const { plannedDate, nowMs } = view;
  const { venue, venueId, startAt, tableName } = plannedDate;
  const valueVariant = useIsNarrowScreen() ? "bodyStrong" : "subheading";
  const valuesByLabel = {
    Day: formatRelativeDate(startAt, nowMs, venue.timeZone),
    Time: formatTime(startAt, venue.timeZone),
    Table: tableName,
  };

  return (
    <Card variant="inverse">
      <TicketGuests {...view} />
      <TicketPerforation />
      <Row isWrapping style={styles.fields}>
        {Object.entries(valuesByLabel).map(([label, value]) => (
          <Column key={label} accessible style={styles.field}>
            <AppText variant="overline" color="textInverseMuted">
              {label}
            </AppText>
            <AppText variant={valueVariant} color="textInverse">
              {value}
            </AppText>
          </Column>
        ))}
      </Row>
      <Touchable onPress={() => navigation.navigate("VenueDetail", { venueId })}>
        <Row gap="md">
          <DateVenueCover plannedDate={plannedDate} height={sizes.avatar} />
          <Column isFlexible>
            <AppText variant="bodyStrong" color="textInverse">
              {venue.name}
            </AppText>
            <AppText variant="caption" color="textInverseMuted">
              {venue.address}
            </AppText>
          </Column>
          <Icon name="chevron-forward" color="textInverseMuted" />
        </Row>
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: "flex-start", justifyContent: "space-between" },
  field: { maxWidth: "100%" },
});
