// SCAFFOLD: stands in for a screen that its owner has not built yet.
export function ScaffoldScreen() {
  return null;
}
