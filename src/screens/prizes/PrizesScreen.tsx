export function PrizesScreen() {
  return null;
}
