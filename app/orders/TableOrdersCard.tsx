import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Row } from "@/components/Row";
import type { Order } from "@/domain/models/order";
import { HOUR_MS, MINUTE_MS } from "@/domain/time";
import { useNow } from "@/hooks/useNow";

import { UnservedOrder } from "./UnservedOrder";

interface TableOrdersCardProps {
  tableName: string;
  orders: Order[];
  timeZone: string | undefined;
}

function formatWaitTime(waitMs: number): string {
  if (waitMs < MINUTE_MS) {
    return "Just now";
  }
  return waitMs < HOUR_MS ? `${Math.floor(waitMs / MINUTE_MS)} min` : "Over an hour";
}

export function TableOrdersCard({ tableName, orders, timeZone }: TableOrdersCardProps): ReactElement {
  const waitMs = useNow() - Math.min(...orders.map(({ createdAt }) => createdAt));

  return (
    <Card>
      <Row>
        <AppText variant="heading" role="heading" style={styles.tableName}>
          {tableName}
        </AppText>
        <Badge label={formatWaitTime(waitMs)} tone="primary" icon="time-outline" />
      </Row>
      {orders.map((order) => (
        <UnservedOrder key={order.id} order={order} timeZone={timeZone} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  tableName: { flex: 1 },
});
