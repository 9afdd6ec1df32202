import type { ReactElement } from "react";

import { Button } from "@/components/Button";
import { DashedLine } from "@/components/DashedLine";
import { QueryView } from "@/components/QueryView";
import { Screen } from "@/components/Screen";
import { formatDateTime } from "@/domain/formatTime";
import { combineQueries } from "@/hooks/combineQueries";
import { useRequiredDocument } from "@/hooks/useRequiredDocument";

import { usePlannedDate } from "../dates/usePlannedDate";
import type { ScreenProps } from "../navigation/routes";
import { OrderLines } from "./OrderLines";
import { OrderStatusHeader } from "./OrderStatusHeader";
import { PaperHeader } from "./PaperHeader";
import { PaperSkeleton } from "./PaperSkeleton";
import { ReceiptPaper } from "./ReceiptPaper";

export function OrderReceiptScreen({ route, navigation }: ScreenProps<"OrderReceipt">): ReactElement {
  const receipt = combineQueries({
    order: useRequiredDocument("orders", route.params.orderId),
    plannedDate: usePlannedDate(route.params.dateId),
  });

  return (
    <Screen title="Receipt" footer={<Button label="Done" onPress={() => navigation.goBack()} />}>
      <QueryView query={receipt} skeleton={<PaperSkeleton />}>
        {({ order, plannedDate: { venue } }) => (
          <>
            <OrderStatusHeader status={order.status} />
            <ReceiptPaper>
              <PaperHeader
                title={venue.name}
                caption={`${order.tableName} · ${formatDateTime(order.createdAt, venue.timeZone)}`}
              />
              <DashedLine />
              <OrderLines items={order.items} currency={order.currency} />
            </ReceiptPaper>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
