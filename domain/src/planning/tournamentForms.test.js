import { expect, test } from 'vitest';
import { buildClub, buildTournament, START_MS } from '../../testing/builders.js';
import {
  buildDuplicateTournamentForm,
  buildNewTournamentForm,
  convertFormToTournament,
  convertTournamentToForm,
} from './tournamentForms.js';
import { tournamentSchema } from './tournamentSchemas.js';

const club = buildClub();
const league = { id: 'winter', startDate: '2027-01-01', endDate: '2027-03-31' };
const context = { club, leagues: [league], structures: [{ id: 'structure-1' }], nowMs: START_MS };
const values = convertTournamentToForm(buildTournament(), club.timeZone);

test.each(['19.99', '19,99'])('stores a buy-in typed as %s as 1999', (buyIn) => {
  expect(convertFormToTournament({ ...values, buyIn }, club.timeZone).buyInAmount).toBe(1999);
});

test('shows a stored buy-in with all its minor digits', () => {
  expect(convertTournamentToForm(buildTournament({ buyInAmount: 1250 }), 'UTC').buyIn).toBe(
    '12.50',
  );
});

test("reads the date and time in the club's zone", () => {
  const { startsAt } = convertFormToTournament(values, 'America/Los_Angeles');
  expect(startsAt).toBe(Date.UTC(2027, 0, 16, 3, 30));
});

test('duplicates 19:30 London time across the change to summer time', () => {
  const original = buildTournament({ startsAt: Date.UTC(2027, 2, 26, 19, 30) });
  const duplicate = buildDuplicateTournamentForm(original, context);
  expect(convertFormToTournament(duplicate, club.timeZone).startsAt).toBe(
    Date.UTC(2027, 3, 2, 18, 30),
  );
});

test("keeps the league of a duplicate that falls in the league's season", () => {
  const original = buildTournament({ leagueId: 'winter' });
  expect(buildDuplicateTournamentForm(original, context).leagueId).toBe('winter');
});

test('clears the league of a duplicate that falls after its end', () => {
  const original = buildTournament({ leagueId: 'winter', startsAt: Date.UTC(2027, 2, 26) });
  expect(buildDuplicateTournamentForm(original, context).leagueId).toBe('');
});

test('clears the deleted structure of a duplicate', () => {
  const original = buildTournament({ structureId: 'deleted' });
  expect(buildDuplicateTournamentForm(original, context).structureId).toBe('');
});

test('proposes the league that is in season for a new tournament', () => {
  expect(buildNewTournamentForm(context).leagueId).toBe('winter');
});

test('carries the rules over to a duplicate', () => {
  const rules = {
    rebuyUntilLevel: 4,
    maxRebuyCount: 2,
    rebuyAmount: 0,
    lateEntryUntilLevel: 3,
    addOnStack: 5000,
    addOnAmount: 750,
    addOnLevel: 4,
    finalTableSeatCount: 10,
    isKnockoutCreditEnabled: true,
    pointsMultiplier: 1.5,
  };
  const duplicate = buildDuplicateTournamentForm(buildTournament(rules), context);
  expect(convertFormToTournament(tournamentSchema.validateSync(duplicate), 'UTC')).toMatchObject(
    rules,
  );
});

test('stores the defaults for rules left blank', () => {
  expect(convertFormToTournament(tournamentSchema.validateSync(values), 'UTC')).toMatchObject({
    rebuyUntilLevel: null,
    rebuyAmount: null,
    addOnStack: 0,
    pointsMultiplier: 1,
  });
});
