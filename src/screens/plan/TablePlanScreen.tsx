export function TablePlanScreen() {
  return null;
}
