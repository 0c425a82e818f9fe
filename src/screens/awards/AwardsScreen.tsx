export function AwardsScreen() {
  return null;
}
