export function LiveCard() {
  return null;
}
