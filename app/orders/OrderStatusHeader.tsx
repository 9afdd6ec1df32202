import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/AppText";
import { Column } from "@/components/Column";
import { Icon, type IconName } from "@/components/Icon";
import { colors } from "@/constants/colors";
import { radii, spacing } from "@/constants/layout";
import { TONE_COLORS } from "@/constants/tones";
import type { OrderStatus } from "@/domain/models/order";
import { useIsShortScreen } from "@/hooks/useIsShortScreen";

import { ORDER_STATUS_BADGES } from "./orderLabels";
import { OrderProgress } from "./OrderProgress";

const EMBLEM_SIZE = 72;

const STATUS_CONTENT: Record<OrderStatus, { icon: IconName; title: string; message: string }> = {
  pending: {
    icon: "hourglass-outline",
    title: "Confirming your payment",
    message: "This can take a minute. The staff get your order as soon as it’s confirmed.",
  },
  paid: { icon: "wine", title: "It’s on its way", message: "You’ve paid, and the staff have your order." },
  served: { icon: "checkmark", title: "Served. Enjoy!", message: "This order is paid in full." },
  failed: {
    icon: "card-outline",
    title: "The payment didn’t go through",
    message: "Nothing was ordered or charged.",
  },
  refunded: {
    icon: "arrow-undo",
    title: "Refunded in full",
    message: "This order couldn’t be served. The money goes back to the card you paid with.",
  },
};

interface OrderStatusHeaderProps {
  status: OrderStatus;
}

export function OrderStatusHeader({ status }: OrderStatusHeaderProps): ReactElement {
  const isShortScreen = useIsShortScreen();
  const { icon, title, message } = STATUS_CONTENT[status];
  const { foreground, background } = TONE_COLORS[ORDER_STATUS_BADGES[status].tone];

  return (
    <Column gap="sm" aria-live="polite" style={styles.header}>
      {!isShortScreen && (
        <View style={[styles.emblem, { backgroundColor: colors[background] }]}>
          <Icon name={icon} color={foreground} size={EMBLEM_SIZE / 2} />
        </View>
      )}
      <AppText variant="heading" align="center" role="heading">
        {title}
      </AppText>
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
      <OrderProgress status={status} color={foreground} />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", paddingVertical: spacing.md },
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignItems: "center",
    justifyContent: "center",
    marginBottom: spacing.sm,
    borderRadius: radii.full,
  },
});
