import { describe, expect, it } from 'vitest';
import {
  createRandomGenerator,
  createRange,
  pickRandomItem,
  RefusalError,
} from '../../common/index.js';
import { compileFormula } from './compileFormula.js';

const INPUTS = {
  entrantCount: 20,
  finishPosition: 3,
  buyIn: 10,
  totalCost: 35,
  rebuyCount: 2,
  addOnCount: 1,
  knockoutCount: 1.5,
  totalRebuyCount: 7,
  totalAddOnCount: 9,
};

function catchError(expression) {
  try {
    compileFormula(expression)(INPUTS);
    return null;
  } catch (error) {
    return error;
  }
}

describe('compileFormula', () => {
  it.each([
    ['entrants + position + buyIn + cost', 68],
    ['rebuys + addOns + knockouts + totalRebuys + totalAddOns', 20.5],
    ['2 + 3 * 4 - 10 / 5 % 3', 12],
    ['10 - 3 - 2', 5],
    ['6×2 ÷ 4 − 1', 2],
    ['2 * 3 ^ 2', 18],
    ['-2 ^ 2', -4],
    ['(-2) ^ 2', 4],
    ['2 ^ -1', 0.5],
    ['2 ^ 3 ^ 2', 512],
    ['position < 3 or position >= 3 and entrants != 20', 0],
    ['position = 3 and entrants <> 2', 1],
    ['not position > 5', 1],
    ['1 and not position == 3 or 0', 0],
    ['10 * not(position > 5)', 10],
    ['0.1 + 0.2 == 0.3', 1],
    ['position == 1 ? 10 : position == 3 ? 5 : 1', 5],
    ['[10, 7, 5][position]', 5],
    ['[10, 7][position]', 0],
    ['[10, 7][0]', 0],
    ['sqrt(16) + ln(1) + log10(1000) + pow(2, 3) + abs(-1)', 16],
    ['ceil(130 * 1.1)', 143],
    ['floor(0.29 * 100)', 29],
    ['round(2.5)', 3],
    ['round(1.005, 2)', 1.01],
    ['min(4, 2, 3) + max(1, 9)', 11],
    ['if(rebuys > 5, 1 / 0, 4)', 4],
    ['switch(position, 1, 3, 3, 50)', 50],
    ['switch(position, 1, 100, 2, 50)', 0],
    ['Points = SQRT(Entrants + 5)\n * BUYIN', 50],
    ['score=position', 3],
    [`1${'+1'.repeat(4999)}`, 5000],
  ])('evaluates case %#', (expression, expected) => {
    expect(compileFormula(expression)(INPUTS)).toBe(expected);
  });

  it.each([
    ['', 'The formula stops too early (character 1).'],
    ['(entrants + 1', 'The formula stops too early (character 14).'],
    ['entrants + * 2', "“*” can't come here (character 12)."],
    ['2 position', "“p” can't come here (character 3)."],
    ['1,5 * position', "“,” can't come here (character 2)."],
    ['[10 7][position]', "“7” can't come here (character 5)."],
    ['points = 1 + (k)', 'Unknown name “k” (character 15).'],
    ['2 * log(entrants)', 'Unknown function “log” (character 5).'],
    ['1 + pow(2)', 'Write this as pow(x, y) (character 5).'],
    ['entrants(position)', 'Put * before a bracket to multiply by it (character 1).'],
    ['[10, 7, 5]', 'Write a list as [10, 7, 5][position] (character 1).'],
    ['entrants.constructor', 'Write a list as [10, 7, 5][position] (character 1).'],
    ['constructor', 'Unknown name “constructor” (character 1).'],
    ['1 + "a"', 'A formula can\'t use “"” (character 5).'],
  ])('points at the fault in %j', (expression, userMessage) => {
    expect(catchError(expression)).toMatchObject({ code: 'invalid-formula', userMessage });
  });

  it('refuses more than 10,000 characters', () => {
    expect(catchError('1'.repeat(10_001)).userMessage).toContain('at most 10,000 characters');
  });
});

describe('any input', () => {
  const FRAGMENTS = [
    ...'()[]+-*/%^<>=!?:,.;"\'`$\\×≤😀 019',
    ...['not ', ' and ', ' or ', 'if(', 'switch(', 'round(', 'max(', '1e', '1?1:', '[1]', '?.'],
    ...['position', 'entrants', 'this', 'null', 'true', '__proto__', 'constructor', 'toString'],
    ...['globalThis.hasRunCode=1', 'eval(', 'Function(', 'points='],
  ];
  const generateRandomNumber = createRandomGenerator('formula');
  const joinFragments = (maxCount) =>
    createRange(Math.ceil(generateRandomNumber() * maxCount))
      .map(() => pickRandomItem(FRAGMENTS, generateRandomNumber))
      .join('');
  const repeatToLimit = (text) => text.repeat(Math.floor(9999 / text.length));
  const expressions = [
    ...createRange(20_000).map(() => joinFragments(8)),
    ...FRAGMENTS.map((fragment) => `${repeatToLimit(fragment)}1`),
    ...createRange(500).map(() => `${repeatToLimit(joinFragments(3))}1`),
  ];

  it('gives a number or a refusal with a character index', () => {
    const faultyExpressions = expressions.filter((expression) => {
      const error = catchError(expression);
      if (!error) return typeof compileFormula(expression)(INPUTS) !== 'number';
      return !(error instanceof RefusalError && Number.isInteger(error.context.characterIndex));
    });
    expect(faultyExpressions.map((expression) => expression.slice(0, 60))).toEqual([]);
  });

  it('runs no code', () => {
    expressions.filter((text) => text.includes('hasRunCode')).forEach(catchError);
    expect(globalThis.hasRunCode).toBeUndefined();
  });
});
