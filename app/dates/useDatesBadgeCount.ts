export function useDatesBadgeCount(): number {
  return 0;
}
