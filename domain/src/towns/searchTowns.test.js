import { expect, test } from 'vitest';
import { TOWN_LOADERS } from '../../data/towns/index.js';
import { formatTown, searchTowns } from './searchTowns.js';

test('returns the area and position of a town', async () => {
  const [town] = await searchTowns('Bristol');
  expect(town).toEqual({ name: 'Bristol', area: 'England', lat: 51.46, lng: -2.6 });
});

test.each([
  ['a prefix', 'edinb', 'Edinburgh, Scotland'],
  ['a missing accent', 'zurich', 'Zürich, Switzerland'],
  ['a letter with a stroke', 'lodz', 'Łódź, Poland'],
  ['an abbreviated "Saint"', 'St. Malo', 'Saint-Malo, France'],
  ['a missing letter', 'manchster', 'Manchester, England'],
  ['swapped letters', 'Brsitol', 'Bristol, England'],
  ['a wrong letter', 'sao paolo', 'São Paulo, Brazil'],
  ['an area after a comma', 'springfield, il', 'Springfield, IL, United States'],
  ['an area without a comma', 'Bristol England', 'Bristol, England'],
  ["a state's name", 'Portland Oregon', 'Portland, OR, United States'],
  ["a smaller town's state", 'Portland Maine', 'Portland, ME, United States'],
  ['a state of two words', 'santa fe new mexico', 'Santa Fe, NM, United States'],
  ["a country's short name", 'Birmingham USA', 'Birmingham, AL, United States'],
  ['a short name', 'Hull', 'Kingston upon Hull, England'],
  ['an Italian name', 'Roma', 'Rome, Italy'],
  ['an Austrian name', 'Wien', 'Vienna, Austria'],
  ['a German name', 'München', 'Munich, Germany'],
  ['an English name', 'Cologne', 'Köln, Germany'],
])('ranks the intended town first for %s', async (_, text, expectedLabel) => {
  const [town] = await searchTowns(text);
  expect(formatTown(town)).toBe(expectedLabel);
});

test('ranks an exact name above a larger town that starts with it', async () => {
  const [town] = await searchTowns('Wells');
  expect(town.name).toBe('Wells');
});

test('lists a town once when two of its names match', async () => {
  const labels = (await searchTowns('Milan')).map(formatTown);
  expect(labels.filter((label) => label === 'Milan, Italy')).toHaveLength(1);
});

test('tells namesakes in one area apart by a larger neighbour', async () => {
  const labels = (await searchTowns('Newport, England')).map(formatTown);
  expect(labels).toContain('Newport, near Gosport, England');
});

test.each(Object.keys(TOWN_LOADERS))(
  'gives each town under "%s" a unique label',
  async (letter) => {
    const { rows } = await TOWN_LOADERS[letter]();
    const labels = rows.split('\n').map((row) => row.split('|', 3).join());
    expect(new Set(labels).size).toBe(labels.length);
  },
);

test.each(['', 'b', '42', '東京', '.*', 'qzqzqzqz'])('finds nothing for "%s"', async (text) => {
  expect(await searchTowns(text)).toEqual([]);
});
