import { type ReactElement, useState } from "react";
import { StyleSheet } from "react-native";

import { AppText } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Column } from "@/components/Column";
import { ConfirmationSheet } from "@/components/ConfirmationSheet";
import { ErrorNotice } from "@/components/ErrorNotice";
import { Row } from "@/components/Row";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { useIsOnline } from "@/contexts/ConnectivityContext";
import { useShowToast } from "@/contexts/ToastContext";
import { formatTime } from "@/domain/formatTime";
import type { Order } from "@/domain/models/order";
import { formatPrice } from "@/domain/money";
import { useAction } from "@/hooks/useAction";
import { playSuccessHaptic } from "@/services/haptics";

import { formatOrderItems } from "./orderLabels";

interface UnservedOrderProps {
  order: Order;
  timeZone: string | undefined;
}

export function UnservedOrder({ order, timeZone }: UnservedOrderProps): ReactElement {
  const isOnline = useIsOnline();
  const showToast = useShowToast();
  const serving = useAction("markOrderServed");
  const refund = useAction("refundOrder");
  const [isRefundOpen, setIsRefundOpen] = useState(false);
  const total = formatPrice(order.totalMinor, order.currency);
  const itemsText = formatOrderItems(order.items);

  return (
    <Column gap="md" style={styles.order}>
      <Column gap="xs">
        {order.items.map(({ menuItemId, qty, name }) => (
          <Row key={menuItemId} accessible style={styles.line}>
            <AppText variant="button" color="primary" style={styles.quantity}>
              {qty}×
            </AppText>
            <AppText variant="bodyStrong" style={styles.flexible}>
              {name}
            </AppText>
          </Row>
        ))}
        <AppText variant="caption" color="textMuted">
          Paid {total} at {formatTime(order.createdAt, timeZone)}
        </AppText>
      </Column>
      <ErrorNotice error={serving.error} />
      <Row>
        <Button
          label="Refund"
          accessibilityLabel={`Refund ${itemsText}`}
          variant="secondary"
          isDisabled={!isOnline || serving.isPending}
          onPress={() => setIsRefundOpen(true)}
        />
        <Button
          label="Served"
          accessibilityLabel={`Served ${itemsText}`}
          isDisabled={!isOnline}
          isPending={serving.isPending}
          onPress={() => serving.runAction({ orderId: order.id }, { onSuccess: playSuccessHaptic })}
          style={styles.flexible}
        />
      </Row>
      <ConfirmationSheet
        isOpen={isRefundOpen}
        onClose={() => setIsRefundOpen(false)}
        title={`Refund ${total}?`}
        message={`This cancels ${itemsText} (${order.tableName}). We’ll tell the guest and return their money. This can’t be undone.`}
        confirmLabel="Refund the order"
        onConfirm={() => refund.runAction({ orderId: order.id }, { onSuccess: () => showToast(`${total} refunded.`) })}
        task={refund}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  order: { paddingTop: spacing.md, borderTopWidth: 1, borderTopColor: colors.divider },
  line: { alignItems: "flex-start" },
  quantity: { minWidth: spacing.xl },
  flexible: { flex: 1 },
});
