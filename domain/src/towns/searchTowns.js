import Fuse from 'fuse.js';
import { TOWN_LOADERS } from '../../data/towns/index.js';
import { matchesArea } from './areaNames.js';
import { normalizeTownName } from './townNames.js';

export const MIN_TOWN_SEARCH_LENGTH = 2;
export const TOWN_DATA_CREDIT = 'Town data from GeoNames, CC BY 4.0';

const MAX_RESULT_COUNT = 20;
const MIN_FUZZY_SEARCH_LENGTH = 4;
const MAX_FUZZY_CANDIDATE_COUNT = 200;
const FUSE_OPTIONS = { keys: ['searchName'], threshold: 0.4, ignoreFieldNorm: true };

const townsByLetter = new Map();

function parseTowns({ areas, rows }) {
  return rows.split('\n').map((row) => {
    const [name, searchName, areaIndex, lat, lng] = row.split('|');
    return {
      name,
      searchName: searchName || name.toLowerCase(),
      area: areas[areaIndex],
      lat: Number(lat),
      lng: Number(lng),
    };
  });
}

/** Returns the towns whose name starts with `letter`, largest first. */
async function loadTowns(letter) {
  if (!TOWN_LOADERS[letter]) return [];
  if (!townsByLetter.has(letter)) {
    townsByLetter.set(letter, parseTowns(await TOWN_LOADERS[letter]()));
  }
  return townsByLetter.get(letter);
}

function findByPrefix(towns, name) {
  const matches = towns.filter(({ searchName }) => searchName.startsWith(name));
  return [
    ...matches.filter(({ searchName }) => searchName === name),
    ...matches.filter(({ searchName }) => searchName !== name),
  ];
}

function countMissingCharacters(name, candidateName) {
  const prefix = candidateName.slice(0, name.length + 1);
  let missingCount = 0;
  for (let index = 0; index < name.length; index += 1) {
    if (!prefix.includes(name[index])) missingCount += 1;
  }
  return missingCount;
}

// Fuse is too slow for thousands of names without a JIT, so it scores only plausible ones.
function findBySimilarity(towns, name) {
  if (name.length < MIN_FUZZY_SEARCH_LENGTH) return [];
  const candidates = towns
    .filter(({ searchName }) => countMissingCharacters(name, searchName) <= 1)
    .slice(0, MAX_FUZZY_CANDIDATE_COUNT);
  return new Fuse(candidates, FUSE_OPTIONS).search(name).map(({ item }) => item);
}

function filterByArea(towns, searchArea) {
  return towns.filter(({ area }) => matchesArea(area, searchArea));
}

/** Reads the last words of `text` as an area, as in "portland oregon", longest name first. */
function findByNameAndArea(towns, text) {
  const words = text.split(' ');
  for (let nameWordCount = words.length - 1; nameWordCount > 0; nameWordCount -= 1) {
    const namesakes = findByPrefix(towns, words.slice(0, nameWordCount).join(' '));
    const matches = filterByArea(namesakes, words.slice(nameWordCount).join(' '));
    if (matches.length > 0) return matches;
  }
  return [];
}

function findByName(towns, name) {
  for (const findTowns of [findByPrefix, findByNameAndArea, findBySimilarity]) {
    const matches = findTowns(towns, name);
    if (matches.length > 0) return matches;
  }
  return [];
}

/**
 * Resolves with the best `{ name, area, lat, lng }` matches for `text`. Accents are ignored, and
 * so is a typo after the first letter. Text after the name narrows the area: "Bristol, CT".
 */
export async function searchTowns(text) {
  const [name, searchArea] = text.split(',').map(normalizeTownName);
  if (name.length < MIN_TOWN_SEARCH_LENGTH) return [];
  const nameMatches = findByName(await loadTowns(name[0]), name);
  const areaMatches = searchArea ? filterByArea(nameMatches, searchArea) : [];
  const matches = (areaMatches.length > 0 ? areaMatches : nameMatches).slice(0, MAX_RESULT_COUNT);
  // A town can match under two of its names.
  const townsByLabel = new Map(matches.map(({ searchName, ...town }) => [formatTown(town), town]));
  return [...townsByLabel.values()];
}

export function formatTown({ name, area }) {
  return `${name}, ${area}`;
}
