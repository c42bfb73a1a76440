export function LevelsEditor() {
  return null;
}
