import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ServingTrayIllustration } from "@/components/illustrations/ServingTrayIllustration";
import { ListSkeleton } from "@/components/ListSkeleton";
import { QueryList } from "@/components/QueryList";
import { useUser } from "@/contexts/UserContext";
import { formatDateTime } from "@/domain/formatTime";
import { formatPrice } from "@/domain/money";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { buildClosedOrdersQuery } from "@/services/queries/orderQueries";

import { OrderSummary } from "./OrderSummary";

interface ClosedOrderListProps {
  timeZone: string | undefined;
}

export function ClosedOrderList({ timeZone }: ClosedOrderListProps): ReactElement {
  const { venueId } = useUser();
  const orders = usePagedQuery(venueId === null ? null : buildClosedOrdersQuery(venueId));

  return (
    <QueryList
      query={orders}
      getItemKey={({ id }) => id}
      renderItem={(order) => (
        <OrderSummary
          order={order}
          title={`${order.tableName} · ${formatPrice(order.totalMinor, order.currency)}`}
          caption={formatDateTime(order.createdAt, timeZone)}
        />
      )}
      skeleton={<ListSkeleton leading="none" />}
      emptyState={
        <EmptyState
          illustration={<ServingTrayIllustration />}
          title="No earlier orders"
          message="Orders that you serve or refund are kept here."
        />
      }
    />
  );
}
