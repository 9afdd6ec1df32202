import type { OrderErrorReason } from "@/domain/actions/orderActions";

export const orderErrorMessages: Record<OrderErrorReason, string> = {};
