import type { ReactElement } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Badge } from "@/components/Badge";
import { Card } from "@/components/Card";
import { Icon } from "@/components/Icon";
import { Row } from "@/components/Row";
import { spacing } from "@/constants/layout";
import type { Order } from "@/domain/models/order";

import { formatOrderItems, ORDER_STATUS_BADGES } from "./orderLabels";

interface OrderSummaryProps {
  order: Order;
  title: string;
  caption?: string;
  hasChevron?: boolean;
}

export function OrderSummary({ order, title, caption, hasChevron = false }: OrderSummaryProps): ReactElement {
  return (
    <Card style={styles.card}>
      <Row>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <Badge {...ORDER_STATUS_BADGES[order.status]} />
        {hasChevron && <Icon name="chevron-forward" color="textMuted" />}
      </Row>
      <AppText variant="caption" color="textMuted">
        {formatOrderItems(order.items)}
      </AppText>
      {caption !== undefined && (
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  title: { flex: 1 },
});
