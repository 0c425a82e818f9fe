export function DivisionsScreen() {
  return null;
}
