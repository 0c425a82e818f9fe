export function PayoutsScreen() {
  return null;
}
