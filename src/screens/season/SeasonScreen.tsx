export function SeasonScreen() {
  return null;
}
