import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { MenuCardIllustration } from "@/components/illustrations/MenuCardIllustration";
import { Notice } from "@/components/Notice";
import { Screen } from "@/components/Screen";
import { isDateUpcoming } from "@/domain/dateRules";
import type { Order } from "@/domain/models/order";
import type { PlannedDate } from "@/domain/models/plannedDate";
import type { EpochMs } from "@/domain/time";

import { MemberOrderList } from "./MemberOrderList";

const NOT_OPEN_TEXT = { title: "Ordering isn’t open yet", message: "The menu opens once you’ve both checked in." };
const CLOSED_TEXT = { title: "Ordering has closed", message: "Still at the table? Just ask the staff." };
const NO_ORDERS_TEXT = { ...CLOSED_TEXT, message: `You have no receipts from this date. ${CLOSED_TEXT.message}` };

interface ClosedTableMenuProps {
  plannedDate: PlannedDate;
  orders: Order[];
  nowMs: EpochMs;
}

/** Replaces the menu before ordering opens and after it closes. */
export function ClosedTableMenu({ plannedDate, orders, nowMs }: ClosedTableMenuProps): ReactElement {
  const navigation = useNavigation();
  const { id: dateId, venue } = plannedDate;
  const emptyText = isDateUpcoming(plannedDate, nowMs) ? NOT_OPEN_TEXT : NO_ORDERS_TEXT;
  const openDate = (): void => navigation.dispatch(StackActions.popTo("DateDetail", { dateId }));

  return (
    <Screen title="Your orders" footer={<Button label="Back to your date" variant="secondary" onPress={openDate} />}>
      {orders.length === 0 ? (
        <EmptyState illustration={<MenuCardIllustration />} {...emptyText} />
      ) : (
        <Notice icon="restaurant-outline" {...CLOSED_TEXT} />
      )}
      <MemberOrderList title={`Receipts from ${venue.name}`} orders={orders} timeZone={venue.timeZone} />
    </Screen>
  );
}
