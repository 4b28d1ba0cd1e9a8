export function ContinueCard() {
  return null;
}
