import { getQueryData } from "@/hooks/getQueryData";

import { useWaitingBookings } from "./useWaitingBookings";

export function useWaitingBookingCount(): number {
  return getQueryData(useWaitingBookings())?.length ?? 0;
}
