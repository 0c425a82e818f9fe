export function MergeTeamsScreen() {
  return null;
}
