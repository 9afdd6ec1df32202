import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { Section } from "@/components/Section";
import { Touchable } from "@/components/Touchable";
import { formatTime } from "@/domain/formatTime";
import type { Order } from "@/domain/models/order";
import { formatPrice } from "@/domain/money";

import { OrderSummary } from "./OrderSummary";

interface MemberOrderListProps {
  title: string;
  orders: Order[];
  timeZone: string;
}

/** Each order opens its receipt. Renders nothing if `orders` is empty. */
export function MemberOrderList({ title, orders, timeZone }: MemberOrderListProps): ReactElement | null {
  const navigation = useNavigation();

  if (orders.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      {orders.map((order) => (
        <Touchable
          key={order.id}
          onPress={() => navigation.navigate("OrderReceipt", { dateId: order.dateId, orderId: order.id })}
        >
          <OrderSummary
            order={order}
            hasChevron
            title={`${formatTime(order.createdAt, timeZone)} · ${formatPrice(order.totalMinor, order.currency)}`}
          />
        </Touchable>
      ))}
    </Section>
  );
}
