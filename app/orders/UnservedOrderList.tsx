import type { ReactElement } from "react";

import { EmptyState } from "@/components/EmptyState";
import { ServingTrayIllustration } from "@/components/illustrations/ServingTrayIllustration";
import { ListSkeleton } from "@/components/ListSkeleton";
import { QueryList } from "@/components/QueryList";
import type { Order } from "@/domain/models/order";

import { TableOrdersCard } from "./TableOrdersCard";
import { useUnservedOrders } from "./useUnservedOrders";

interface UnservedOrderListProps {
  timeZone: string | undefined;
}

/** Tables keep the order of their first order in `orders`. */
function groupByTable(orders: Order[]): { tableName: string; orders: Order[] }[] {
  const tableNames = [...new Set(orders.map(({ tableName }) => tableName))];
  return tableNames.map((tableName) => ({
    tableName,
    orders: orders.filter((order) => order.tableName === tableName),
  }));
}

export function UnservedOrderList({ timeZone }: UnservedOrderListProps): ReactElement {
  const orders = useUnservedOrders();

  return (
    <QueryList
      query={orders.status === "ready" ? { ...orders, data: groupByTable(orders.data) } : orders}
      getItemKey={({ tableName }) => tableName}
      renderItem={(table) => <TableOrdersCard {...table} timeZone={timeZone} />}
      skeleton={<ListSkeleton leading="none" />}
      emptyState={
        <EmptyState
          illustration={<ServingTrayIllustration />}
          title="Nothing to serve"
          message="Orders appear here, by table, the moment a guest has paid."
        />
      }
    />
  );
}
