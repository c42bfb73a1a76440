import { ASSIGNMENT_PATTERN, findFunction, findVariable } from './language.js';

// A number is matched too, so that the exponent of 1e3 is not read as a name.
const TOKEN_PATTERN = /\d+(?:\.\d*)?(?:e[+-]?\d+)?|([a-z_]\w*)(?=(\s*\()?)/gi;

const KEYWORDS = ['and', 'or'];

// `k`, `p` and `log` have no entry, because programs disagree on them.
const SUGGESTIONS = new Map([
  ['n', 'entrants'],
  ['players', 'entrants'],
  ['r', 'position'],
  ['f', 'position'],
  ['rank', 'position'],
  ['place', 'position'],
  ['finish', 'position'],
  ['b', 'buyIn'],
  ['e', 'cost'],
  ['c', 'cost'],
  ['nh', 'knockouts'],
  ['nr', 'rebuys'],
  ['tnr', 'totalRebuys'],
  ['power', 'pow'],
  ['ceiling', 'ceil'],
]);

function listNames(expression) {
  const matches = [...expression.replace(ASSIGNMENT_PATTERN, '').matchAll(TOKEN_PATTERN)];
  return matches
    .filter(([, name]) => name)
    .map(([, name, bracket]) => ({ name: name.toLowerCase(), isFunction: Boolean(bracket) }));
}

/** Returns `{ name, isFunction, suggestion }` for each distinct name that the language lacks. */
export function listUnknownNames(expression) {
  const unknownNames = listNames(expression)
    .filter(({ name }) => !findVariable(name) && !findFunction(name) && !KEYWORDS.includes(name))
    .map((entry) => [entry.name, { ...entry, suggestion: SUGGESTIONS.get(entry.name) ?? null }]);
  return [...new Map(unknownNames).values()];
}

/** Returns the entries of FORMULA_VARIABLES that `expression` uses, in order of first use. */
export function listUsedVariables(expression) {
  return [...new Set(listNames(expression).map(({ name }) => findVariable(name)))].filter(Boolean);
}

/** Replaces each name that is a key of the Map `meaningsByName`, and drops a leading `points =`. */
export function replaceNames(expression, meaningsByName) {
  return expression
    .replace(ASSIGNMENT_PATTERN, '')
    .replace(TOKEN_PATTERN, (token) => meaningsByName.get(token.toLowerCase()) ?? token)
    .trim();
}
