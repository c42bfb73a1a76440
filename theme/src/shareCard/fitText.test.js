import { expect, it } from 'vitest';
import { estimateTextWidth, fitText } from './fitText.js';

const BOX = { width: 400, size: 40, minSize: 22 };

it('keeps the size of a text that fits', () => {
  expect(fitText('Maya', BOX)).toEqual({ text: 'Maya', size: 40 });
});

it('shrinks a name of 30 characters instead of cutting it', () => {
  const name = 'Maximiliana Featherstonehaughs';
  expect(fitText(name, BOX)).toEqual({ text: name, size: 24 });
});

it('cuts a text that is too wide at minSize, between whole characters', () => {
  const { text, size } = fitText('😀'.repeat(30), BOX);
  expect(text).toMatch(/^(😀)+…$/u);
  expect(estimateTextWidth(text, size)).toBeLessThanOrEqual(BOX.width);
});
