import { isValidCalendarDate } from '../../planning/index.js';

/**
 * Collects what a file does not say. A question is `{ id, rowNumber, title, description, options }`,
 * and one without `options` asks for a date. `askQuestion` records each id once and returns its entry in
 * `answers`, or undefined. The caller then continues with a default, so that one pass finds every
 * question; its result counts only when all are answered.
 */
export function createQuestionnaire(answers) {
  const questionsById = new Map();

  function askQuestion(question) {
    if (!questionsById.has(question.id)) {
      const answer = answers[question.id];
      const isValid =
        question.options?.some(({ value }) => value === answer) ?? isValidCalendarDate(answer);
      questionsById.set(question.id, { ...question, answer: isValid ? answer : undefined });
    }
    return questionsById.get(question.id).answer;
  }
  return { askQuestion, listQuestions: () => [...questionsById.values()] };
}

/** Converts `{ value: label }` to a question's options. */
export function buildOptions(labelsByValue) {
  return Object.entries(labelsByValue).map(([value, label]) => ({ value, label }));
}
