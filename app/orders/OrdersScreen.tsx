import { type ReactElement, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Screen } from "@/components/Screen";
import { SegmentedControl } from "@/components/SegmentedControl";
import { spacing } from "@/constants/layout";
import { getQueryData } from "@/hooks/getQueryData";
import { useOwnVenue } from "@/hooks/useOwnVenue";

import { VenueTabHeader } from "../venue/VenueTabHeader";
import { ClosedOrderList } from "./ClosedOrderList";
import { UnservedOrderList } from "./UnservedOrderList";
import { useUnservedOrderCount } from "./useUnservedOrderCount";

export function OrdersScreen(): ReactElement {
  const venue = getQueryData(useOwnVenue());
  const unservedOrderCount = useUnservedOrderCount();
  const [listName, setListName] = useState<"unserved" | "closed">("unserved");
  const OrderList = listName === "unserved" ? UnservedOrderList : ClosedOrderList;

  return (
    <Screen
      header={<VenueTabHeader title="Orders" />}
      isScrollable={false}
      offlineMessage="You’re offline. Reconnect to get new orders, serve or refund."
    >
      <View style={styles.segments}>
        <SegmentedControl
          options={[
            { value: "unserved", label: "To serve", badgeCount: unservedOrderCount },
            { value: "closed", label: "Earlier" },
          ]}
          selectedValue={listName}
          onChange={setListName}
        />
      </View>
      <OrderList timeZone={venue?.timeZone} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.screen, paddingVertical: spacing.sm },
});
