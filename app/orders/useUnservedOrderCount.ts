export function useUnservedOrderCount(): number {
  return 0;
}
