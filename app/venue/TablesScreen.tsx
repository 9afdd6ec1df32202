import type { ReactElement } from "react";

import { AppText } from "@/components/AppText";
import { ListGroup } from "@/components/ListGroup";
import { ListRow } from "@/components/ListRow";
import { Notice } from "@/components/Notice";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { Section } from "@/components/Section";
import { ERROR_MESSAGES } from "@/constants/errorMessages";
import { formatCount } from "@/domain/formatCount";
import { MAX_TABLE_COUNT } from "@/domain/slotSchedule";
import { useOwnVenue } from "@/hooks/useOwnVenue";

import type { ScreenProps } from "../navigation/routes";
import { AddTableForm } from "./AddTableForm";
import { NoTablesState } from "./NoTablesState";

export function TablesScreen({ navigation }: ScreenProps<"Tables">): ReactElement {
  const venueQuery = useOwnVenue();
  const isAtLimit = venueQuery.status === "ready" && venueQuery.data.tables.length >= MAX_TABLE_COUNT;

  return (
    <Screen title="Tables" footer={isAtLimit ? <Notice message={ERROR_MESSAGES.tooManyTables} /> : <AddTableForm />}>
      <QueryView query={venueQuery}>
        {({ tables }) =>
          tables.length === 0 ? (
            <NoTablesState />
          ) : (
            <Section title={`${formatCount(tables.length, "table")} for two`}>
              <ListGroup>
                {tables.map(({ id, name }) => (
                  <ListRow
                    key={id}
                    icon="wine-outline"
                    title={name}
                    onPress={() => navigation.navigate("TableEditor", { tableId: id, name })}
                  />
                ))}
              </ListGroup>
              <AppText variant="caption" color="textMuted">
                Pairs can book a table once you’ve published slots for it. Its name is on their booking and on each
                order.
              </AppText>
            </Section>
          )
        }
      </QueryView>
    </Screen>
  );
}
