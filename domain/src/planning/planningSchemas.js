import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { string } from 'yup';

/** Returns true when `text` is an existing YYYY-MM-DD date from 1900 to 2099. */
export function isValidCalendarDate(text) {
  return /^(19|20)\d\d-\d\d-\d\d$/.test(text) && isValid(parseISO(text));
}

export function createDateSchema(label) {
  return string()
    .required(`${label} is required.`)
    .test('calendar-date', `${label} is not a valid date.`, (text) =>
      text ? isValidCalendarDate(text) : true,
    );
}
