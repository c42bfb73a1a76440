import { roundHalfUp, snapToInteger } from '../rounding.js';

/** `field` is the key of the inputs that holds the variable's value. */
export const FORMULA_VARIABLES = [
  { name: 'entrants', field: 'entrantCount', meaning: 'the number of players' },
  { name: 'position', field: 'finishPosition', meaning: 'the finishing position' },
  { name: 'buyIn', field: 'buyIn', meaning: 'the buy-in' },
  { name: 'cost', field: 'totalCost', meaning: "the player's buy-in, rebuys and add-ons" },
  { name: 'rebuys', field: 'rebuyCount', meaning: "the player's rebuys" },
  { name: 'addOns', field: 'addOnCount', meaning: "the player's add-ons" },
  { name: 'knockouts', field: 'knockoutCount', meaning: "the player's knockouts" },
  { name: 'totalRebuys', field: 'totalRebuyCount', meaning: "everyone's rebuys" },
  { name: 'totalAddOns', field: 'totalAddOnCount', meaning: "everyone's add-ons" },
];

// Returns 0 for values that differ only by floating-point error.
function compareNumbers(first, second) {
  return first === second ? 0 : snapToInteger(first - second);
}

function selectCase(value, ...keysAndResults) {
  const keyIndex = keysAndResults.findIndex(
    (key, index) => index % 2 === 0 && compareNumbers(value, key) === 0,
  );
  return keyIndex === -1 ? 0 : keysAndResults[keyIndex + 1];
}

function defineFunction(usage, meaning, calculate, acceptsCount = (count) => count === 1) {
  return { name: usage.split('(')[0], usage, meaning, calculate, acceptsCount };
}

/** `acceptsCount(argumentCount)` is true when a call may have that many arguments. */
export const FORMULA_FUNCTIONS = [
  defineFunction('sqrt(x)', 'the square root', Math.sqrt),
  defineFunction('ln(x)', 'the natural logarithm', Math.log),
  defineFunction('log10(x)', 'the base-10 logarithm', Math.log10),
  defineFunction('pow(x, y)', 'x to the power of y', Math.pow, (count) => count === 2),
  defineFunction('abs(x)', 'x without its sign', Math.abs),
  defineFunction('floor(x)', 'x rounded down', (value) => Math.floor(snapToInteger(value))),
  defineFunction('ceil(x)', 'x rounded up', (value) => Math.ceil(snapToInteger(value))),
  defineFunction('round(x, decimals)', 'x rounded', roundHalfUp, (count) => [1, 2].includes(count)),
  defineFunction('min(a, b)', 'the smallest', Math.min, (count) => count >= 1),
  defineFunction('max(a, b)', 'the largest', Math.max, (count) => count >= 1),
  defineFunction(
    'if(condition, a, b)',
    'a when the condition holds, otherwise b',
    (condition, first, second) => (condition ? first : second),
    (count) => count === 3,
  ),
  defineFunction(
    'switch(value, key, result, …)',
    'the result after the key that equals the value, otherwise 0',
    selectCase,
    (count) => count >= 3 && count % 2 === 1,
  ),
  defineFunction('not(condition)', 'the opposite of the condition', (value) => Number(!value)),
];

/** A condition is 1 when it holds and 0 otherwise. `^` is parsed apart, so it has no precedence. */
export const BINARY_OPERATORS = [
  { symbols: ['or', '||'], precedence: 1, calculate: (a, b) => Number(Boolean(a || b)) },
  { symbols: ['and', '&&'], precedence: 2, calculate: (a, b) => Number(Boolean(a && b)) },
  { symbols: ['==', '='], precedence: 4, calculate: (a, b) => Number(compareNumbers(a, b) === 0) },
  {
    symbols: ['!=', '<>'],
    precedence: 4,
    calculate: (a, b) => Number(compareNumbers(a, b) !== 0),
  },
  { symbols: ['<'], precedence: 5, calculate: (a, b) => Number(compareNumbers(a, b) < 0) },
  { symbols: ['>'], precedence: 5, calculate: (a, b) => Number(compareNumbers(a, b) > 0) },
  { symbols: ['<=', '≤'], precedence: 5, calculate: (a, b) => Number(compareNumbers(a, b) <= 0) },
  { symbols: ['>=', '≥'], precedence: 5, calculate: (a, b) => Number(compareNumbers(a, b) >= 0) },
  { symbols: ['+'], precedence: 6, calculate: (a, b) => a + b },
  { symbols: ['-'], precedence: 6, calculate: (a, b) => a - b },
  { symbols: ['*'], precedence: 7, calculate: (a, b) => a * b },
  { symbols: ['/'], precedence: 7, calculate: (a, b) => a / b },
  { symbols: ['%'], precedence: 7, calculate: (a, b) => a % b },
  { symbols: ['^'], calculate: (a, b) => a ** b },
];

export const NOT_PRECEDENCE = 3;

function findByName(definitions, name) {
  return definitions.find((definition) => definition.name.toLowerCase() === name.toLowerCase());
}

export function findVariable(name) {
  return findByName(FORMULA_VARIABLES, name);
}

export function findFunction(name) {
  return findByName(FORMULA_FUNCTIONS, name);
}

/** Matches a leading `points =`, `score =` or a spreadsheet's `=`. */
export const ASSIGNMENT_PATTERN = /^\s*(?:(?:points|score)\s*)?=(?!=)/i;
