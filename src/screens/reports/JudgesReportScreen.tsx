export function JudgesReportScreen() {
  return null;
}
