export function sortStructures(structures) {
  return [...structures].sort((first, second) => first.name.localeCompare(second.name));
}
