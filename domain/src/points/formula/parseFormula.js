import { Jsep } from 'jsep';
import { formatNumber, RefusalError } from '../../common/index.js';
import { ASSIGNMENT_PATTERN, BINARY_OPERATORS, NOT_PRECEDENCE } from './language.js';

export const MAX_EXPRESSION_LENGTH = 10_000;

// A bracket adds two levels. The limit keeps the recursion far below any engine's stack size.
const MAX_DEPTH = 400;

const ASCII_SYMBOLS = { '×': '*', '÷': '/', '−': '-', '–': '-' };
const FORBIDDEN_CHARACTER_PATTERN = /[^\w .,()[\]+\-*/%^<>=!≤≥&|?:]/u;
const PREFIX_NOT_PATTERN = /^not\b(?! *\()/;

Jsep.removeAllBinaryOps().removeAllLiterals().removeUnaryOp('~');
Jsep.addBinaryOp('not', NOT_PRECEDENCE);
for (const { symbols, precedence } of BINARY_OPERATORS) {
  if (precedence) symbols.forEach((symbol) => Jsep.addBinaryOp(symbol, precedence));
}

/** `characterIndex` is the 0-based index of the fault in the expression as typed. */
export function createFormulaError(problem, characterIndex) {
  const userMessage = `${problem} (character ${formatNumber(characterIndex + 1)}).`;
  return new RefusalError('invalid-formula', userMessage, { characterIndex });
}

/** Adds a `startIndex` to each token, a depth limit, and the precedence of `^` and `not`. */
class FormulaParser extends Jsep {
  depth = 0;

  throwError() {
    const isAtEnd = this.expr.slice(this.index).trim() === '';
    if (!isAtEnd) throw createFormulaError(`“${this.char}” can't come here`, this.index);
    throw createFormulaError('The formula stops too early', this.expr.trimEnd().length);
  }

  gobbleNested(gobble) {
    this.depth += 1;
    if (this.depth > MAX_DEPTH) throw createFormulaError('This is nested too deeply', this.index);
    const node = gobble();
    this.depth -= 1;
    return node;
  }

  // jsep accepts a list, such as `2 position`, where a formula has one expression.
  gobbleExpressions(closingCode) {
    const node = this.gobbleExpression();
    const isComplete = closingCode ? this.code === closingCode : this.index >= this.expr.length;
    if (!node || !isComplete) this.throwError();
    return [node];
  }

  // jsep accepts missing commas and empty elements.
  gobbleArguments(closingCode) {
    const nodes = [];
    for (;;) {
      nodes.push(this.gobbleExpression() || this.throwError());
      if (this.char !== ',') break;
      this.index += 1;
    }
    if (this.code !== closingCode) this.throwError();
    this.index += 1;
    return nodes;
  }

  gobbleExpression() {
    return this.gobbleNested(() => super.gobbleExpression());
  }

  // jsep binds a prefix operator tightest, but `-2 ^ 2` is -4 and `not a > b` is `not (a > b)`.
  // So `^` is part of a token, and `not` is a binary operator with an empty left operand.
  gobbleToken() {
    this.gobbleSpaces();
    const startIndex = this.index;
    if (PREFIX_NOT_PATTERN.test(this.expr.slice(startIndex))) return { type: 'Empty', startIndex };
    return this.gobbleNested(() => {
      const token = super.gobbleToken();
      if (!token) return token;
      const left = { startIndex, ...token };
      this.gobbleSpaces();
      if (this.char !== '^') return left;
      this.index += 1;
      const right = this.gobbleToken() || this.throwError();
      return { type: 'BinaryExpression', operator: '^', left, right, startIndex };
    });
  }
}

// Every replacement keeps the length, so an index still refers to the text as typed.
function normalizeExpression(expression) {
  return expression
    .replace(ASSIGNMENT_PATTERN, (assignment) => ' '.repeat(assignment.length))
    .replace(/\s/g, ' ')
    .replace(/[×÷−–]/g, (symbol) => ASCII_SYMBOLS[symbol])
    .replace(/[A-Z]/g, (letter) => letter.toLowerCase());
}

/** Returns the syntax tree of `expression`, or throws an `invalid-formula` refusal. */
export function parseFormula(expression) {
  if (expression.length > MAX_EXPRESSION_LENGTH) {
    const problem = `A formula can be at most ${formatNumber(MAX_EXPRESSION_LENGTH)} characters`;
    throw createFormulaError(problem, MAX_EXPRESSION_LENGTH);
  }
  const text = normalizeExpression(expression);
  const forbidden = FORBIDDEN_CHARACTER_PATTERN.exec(text);
  if (forbidden) throw createFormulaError(`A formula can't use “${forbidden[0]}”`, forbidden.index);
  return new FormulaParser(text).parse();
}
