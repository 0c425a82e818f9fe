export function SeasonReportScreen() {
  return null;
}
