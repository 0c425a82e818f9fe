export function CategoryPlacesScreen() {
  return null;
}
