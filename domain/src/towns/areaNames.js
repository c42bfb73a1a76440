import { normalizeTownName } from './townNames.js';

const BRITISH_NAMES = 'UK United Kingdom Great Britain';

// Other names for a part of a town's area, such as "OR" in "OR, United States".
const SYNONYMS = {
  England: BRITISH_NAMES,
  'Northern Ireland': BRITISH_NAMES,
  Scotland: BRITISH_NAMES,
  Wales: BRITISH_NAMES,
  'United States': 'USA',
  AL: 'Alabama',
  AK: 'Alaska',
  AZ: 'Arizona',
  AR: 'Arkansas',
  CA: 'California',
  CO: 'Colorado',
  CT: 'Connecticut',
  DE: 'Delaware',
  DC: 'District of Columbia',
  FL: 'Florida',
  GA: 'Georgia',
  HI: 'Hawaii',
  ID: 'Idaho',
  IL: 'Illinois',
  IN: 'Indiana',
  IA: 'Iowa',
  KS: 'Kansas',
  KY: 'Kentucky',
  LA: 'Louisiana',
  ME: 'Maine',
  MD: 'Maryland',
  MA: 'Massachusetts',
  MI: 'Michigan',
  MN: 'Minnesota',
  MS: 'Mississippi',
  MO: 'Missouri',
  MT: 'Montana',
  NE: 'Nebraska',
  NV: 'Nevada',
  NH: 'New Hampshire',
  NJ: 'New Jersey',
  NM: 'New Mexico',
  NY: 'New York',
  NC: 'North Carolina',
  ND: 'North Dakota',
  OH: 'Ohio',
  OK: 'Oklahoma',
  OR: 'Oregon',
  PA: 'Pennsylvania',
  RI: 'Rhode Island',
  SC: 'South Carolina',
  SD: 'South Dakota',
  TN: 'Tennessee',
  TX: 'Texas',
  UT: 'Utah',
  VT: 'Vermont',
  VA: 'Virginia',
  WA: 'Washington',
  WV: 'West Virginia',
  WI: 'Wisconsin',
  WY: 'Wyoming',
};

const searchTextsByArea = new Map();

/** Returns true when `area`, or another name for it, holds `searchArea` at the start of a word. */
export function matchesArea(area, searchArea) {
  if (!searchTextsByArea.has(area)) {
    const synonyms = area.split(', ').map((part) => SYNONYMS[part] ?? '');
    searchTextsByArea.set(area, ` ${normalizeTownName([area, ...synonyms].join(' '))}`);
  }
  return searchTextsByArea.get(area).includes(` ${searchArea}`);
}
