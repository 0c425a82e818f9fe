export function CeremonyScreen() {
  return null;
}
