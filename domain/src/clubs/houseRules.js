import { array, object } from 'yup';
import { createTextSchema, LIMITS } from '../common/index.js';

const houseRuleSchema = object({
  title: createTextSchema('Heading', { maxLength: LIMITS.maxTitleLength }),
  text: createTextSchema('Rule', { maxLength: LIMITS.maxHouseRuleLength }),
});

export const houseRulesSchema = object({
  rules: array(houseRuleSchema.required())
    .required()
    .max(LIMITS.maxHouseRuleCount, `A club has at most ${LIMITS.maxHouseRuleCount} house rules.`),
});

/** Starting points that the console offers. The organiser edits them before saving. */
export const SUGGESTED_HOUSE_RULES = [
  {
    title: 'Running late',
    text: "Cards are in the air at the start time. Tell the host if you're late, and we'll keep your seat.",
  },
  {
    title: 'Spoken bets count',
    text: 'What you say in turn is binding. Announce a raise, or put it in with one motion.',
  },
  {
    title: 'Showdown',
    text: 'The last player to bet or raise shows first. When someone is all in and called, every hand is turned face up.',
  },
  {
    title: 'One player to a hand',
    text: 'No advice and no talk about folded cards while a hand is being played.',
  },
  { title: 'Phones', text: "Check the clock any time, but not while you're in a hand." },
  { title: 'Disputes', text: "The organiser decides, and that's final for the night." },
];
