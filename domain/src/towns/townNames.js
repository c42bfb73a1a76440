import { normalizeSearchText } from '../common/index.js';

// Letters that Unicode does not decompose into a base letter and an accent.
const ASCII_LETTERS = {
  æ: 'ae',
  ð: 'd',
  đ: 'd',
  ə: 'a',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ø: 'o',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
};

/** Reduces `name` to lower-case ASCII words: "Łódź" is "lodz" and "Saint-Malo" is "st malo". */
export function normalizeTownName(name) {
  return normalizeSearchText(name)
    .replace(/[^\w\s]/g, (character) => ASCII_LETTERS[character] ?? character)
    .replace(/[-–/]/g, ' ')
    .replace(/[^a-z0-9\s]/g, '')
    .replace(/\bsaint\b/g, 'st')
    .replace(/\s+/g, ' ')
    .trim();
}
