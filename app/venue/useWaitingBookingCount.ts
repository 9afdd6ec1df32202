export function useWaitingBookingCount(): number {
  return 0;
}
