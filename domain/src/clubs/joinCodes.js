import { object, string } from 'yup';
import {
  capitalizeText,
  createRange,
  createTextTransform,
  pickRandomItem,
} from '../common/index.js';

export const JOIN_CODE_LENGTH = 6;

// Excludes 0, O, 1, I and L, which are easily confused.
const JOIN_CODE_CHARACTERS = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export function generateJoinCode(generateRandomNumber) {
  return createRange(JOIN_CODE_LENGTH)
    .map(() => pickRandomItem(JOIN_CODE_CHARACTERS, generateRandomNumber))
    .join('');
}

/** Returns the upper-cased letters and digits of `text`, or the code of a link inside it. */
export function normalizeJoinCode(text) {
  const linkedCode = /\/join\/(\w+)/.exec(text)?.[1];
  return (linkedCode ?? text).toUpperCase().replace(/[^A-Z0-9]/g, '');
}

/** Returns the schema of a code from `generateJoinCode`. Its messages call the code `label`. */
export function createCodeSchema(label) {
  const lengthMessage = `A ${label} has ${JOIN_CODE_LENGTH} characters.`;
  const pluralLabel = `${capitalizeText(label)}s`;
  return string()
    .transform(createTextTransform(normalizeJoinCode))
    .required(lengthMessage)
    .length(JOIN_CODE_LENGTH, lengthMessage)
    .matches(
      new RegExp(`^[${JOIN_CODE_CHARACTERS}]*$`),
      `${pluralLabel} never contain 0, O, 1, I or L.`,
    );
}

export const joinCodeFormSchema = object({ joinCode: createCodeSchema('join code') });

export function buildInvitationUrl(webUrl, joinCode) {
  return `${webUrl}/join/${joinCode}`;
}

export function buildInvitationText(webUrl, { name, joinCode }) {
  const url = buildInvitationUrl(webUrl, joinCode);
  return `Join ${name} on Feltnight with the code ${joinCode}, or open ${url}`;
}

export function describeJoinPolicy({ visibility }) {
  return visibility === 'public'
    ? 'Anyone with the code joins straight away.'
    : 'An organiser approves each request to join.';
}
