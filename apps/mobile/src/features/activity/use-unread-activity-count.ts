export function useUnreadActivityCount(): number {
  return 0;
}
