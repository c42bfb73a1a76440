export function useUnreadLabel() {
  return null;
}
