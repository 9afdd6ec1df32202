import type { BookingErrorReason } from "@/domain/actions/bookingActions";

export const bookingErrorMessages: Record<BookingErrorReason, string> = {};
