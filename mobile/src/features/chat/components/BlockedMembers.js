export function BlockedMembers() {
  return null;
}
