import { uniformFloat64 } from 'pure-rand/distribution/uniformFloat64';
import { xoroshiro128plus } from 'pure-rand/generator/xoroshiro128plus';
import { hashText } from './hashText.js';

/** Returns a function like Math.random whose sequence depends only on `seedText`. */
export function createRandomGenerator(seedText) {
  const generator = xoroshiro128plus(hashText(seedText));
  // The first values of xoroshiro correlate with the seed; a jump discards them.
  generator.jump();
  return () => uniformFloat64(generator);
}

export function shuffleItems(items, generateRandomNumber) {
  return items
    .map((item) => ({ item, sortKey: generateRandomNumber() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}

export function pickRandomItem(items, generateRandomNumber) {
  return items[Math.floor(generateRandomNumber() * items.length)];
}
