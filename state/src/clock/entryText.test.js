import { expect, test } from 'vitest';
import { describeOpenWindows } from './entryText.js';

const REBUY = { kind: 'rebuy', isOpen: true, closesInSec: 756, text: 'Rebuys close in 12:36' };
const ADD_ON = { kind: 'addOn', isOpen: true, closesInSec: 756, text: 'Add-ons close in 12:36' };

test('names the windows that close together in one sentence', () => {
  expect(describeOpenWindows([REBUY, ADD_ON, { ...REBUY, kind: 'lateEntry' }])).toEqual([
    'Rebuys, add-ons and late entry close in 12:36',
  ]);
});

test('keeps windows that close at different times apart', () => {
  const laterAddOn = { ...ADD_ON, closesInSec: 900, text: 'Add-ons close in 15:00' };
  expect(describeOpenWindows([REBUY, laterAddOn])).toEqual([REBUY.text, laterAddOn.text]);
});

test('leaves out a closed window', () => {
  expect(describeOpenWindows([{ ...REBUY, isOpen: false }])).toEqual([]);
});
