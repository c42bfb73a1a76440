import { snapToInteger } from '../rounding.js';
import { BINARY_OPERATORS, findFunction, findVariable } from './language.js';
import { createFormulaError, parseFormula } from './parseFormula.js';

const MAX_CACHED_FORMULA_COUNT = 50;

const UNARY_OPERATORS = {
  '-': (value) => -value,
  '+': (value) => value,
  '!': (value) => Number(!value),
};

function compileVariable({ name, startIndex }) {
  const variable = findVariable(name);
  if (variable) return (inputs) => inputs[variable.field] ?? 0;
  const usage = findFunction(name)?.usage;
  throw createFormulaError(usage ? `Write this as ${usage}` : `Unknown name “${name}”`, startIndex);
}

function compileCall({ callee, arguments: argumentNodes, startIndex }) {
  if (callee.type !== 'Identifier' || findVariable(callee.name)) {
    throw createFormulaError('Put * before a bracket to multiply by it', startIndex);
  }
  const definition = findFunction(callee.name);
  if (!definition) throw createFormulaError(`Unknown function “${callee.name}”`, startIndex);
  if (!definition.acceptsCount(argumentNodes.length)) {
    throw createFormulaError(`Write this as ${definition.usage}`, startIndex);
  }
  const getters = argumentNodes.map(compileNode);
  return (inputs) => definition.calculate(...getters.map((getValue) => getValue(inputs)));
}

function compileLookup({ object, property, computed, startIndex }) {
  if (!computed || object.type !== 'ArrayExpression') {
    throw createFormulaError('Write a list as [10, 7, 5][position]', startIndex);
  }
  const getters = object.elements.map(compileNode);
  const getIndex = compileNode(property);
  return (inputs) => {
    const index = snapToInteger(getIndex(inputs));
    return Number.isInteger(index) ? (getters[index - 1]?.(inputs) ?? 0) : NaN;
  };
}

function compileNot({ left, right }) {
  if (left.type !== 'Empty') {
    throw createFormulaError('Put “not” and its condition in brackets', findStartIndex(right));
  }
  const getValue = compileNode(right);
  return (inputs) => Number(!getValue(inputs));
}

function findStartIndex(node) {
  let firstNode = node;
  while (firstNode.startIndex === undefined) firstNode = firstNode.left;
  return firstNode.startIndex;
}

// `a + b + c …` nests to the left once for each term, so it is compiled without recursion.
function compileBinaryChain(node) {
  const operations = [];
  let firstNode = node;
  while (firstNode.type === 'BinaryExpression' && firstNode.operator !== 'not') {
    operations.push(firstNode);
    firstNode = firstNode.left;
  }
  const getFirstValue = compileNode(firstNode);
  const steps = operations.reverse().map(({ operator, right }) => ({
    calculate: BINARY_OPERATORS.find(({ symbols }) => symbols.includes(operator)).calculate,
    getValue: compileNode(right),
  }));
  return (inputs) =>
    steps.reduce(
      (value, { calculate, getValue }) => calculate(value, getValue(inputs)),
      getFirstValue(inputs),
    );
}

function compileNode(node) {
  switch (node.type) {
    case 'Literal':
      return () => node.value;
    case 'Identifier':
      return compileVariable(node);
    case 'CallExpression':
      return compileCall(node);
    case 'MemberExpression':
      return compileLookup(node);
    case 'BinaryExpression':
      return node.operator === 'not' ? compileNot(node) : compileBinaryChain(node);
    case 'UnaryExpression': {
      const getValue = compileNode(node.argument);
      return (inputs) => UNARY_OPERATORS[node.operator](getValue(inputs));
    }
    case 'ConditionalExpression': {
      const { test, consequent, alternate } = node;
      const [getCondition, getFirst, getSecond] = [test, consequent, alternate].map(compileNode);
      return (inputs) => (getCondition(inputs) ? getFirst(inputs) : getSecond(inputs));
    }
    case 'ArrayExpression':
      throw createFormulaError('Write a list as [10, 7, 5][position]', node.startIndex);
    default:
      throw createFormulaError("This can't be part of a formula", node.startIndex);
  }
}

const formulasByExpression = new Map();

/**
 * Returns a function from the inputs of a result to a number, which may not be finite. Throws an
 * `invalid-formula` refusal for a fault in `expression`.
 */
export function compileFormula(expression) {
  if (!formulasByExpression.has(expression)) {
    if (formulasByExpression.size >= MAX_CACHED_FORMULA_COUNT) formulasByExpression.clear();
    formulasByExpression.set(expression, compileNode(parseFormula(expression)));
  }
  return formulasByExpression.get(expression);
}
