export function RestoreOffer() {
  return null;
}
