export function VotesScreen() {
  return null;
}
