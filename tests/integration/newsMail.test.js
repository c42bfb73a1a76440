import { describe, expect, test } from 'vitest';
import { deliverNews } from '../../functions/src/news/index.js';
import { listMails } from '../support/clients.js';
import { createTournament, generateId, readDocument } from '../support/fixtures.js';
import {
  createClubWithTokens,
  listMailedNames,
  listPushedNames,
  waitForNews,
} from '../support/news.js';
import { database, services } from '../support/stack.js';

/** Stores news of a new tournament where no trigger listens, so that the test delivers it. */
async function prepareNews(tournamentFields, clubFields) {
  const fixture = await createClubWithTokens(clubFields);
  const { club, maya, priya } = fixture;
  const tournament = await createTournament(club, { players: [priya], ...tournamentFields });
  const reference = database.doc(`undeliveredNews/${generateId()}`);
  await reference.set({
    type: 'publication',
    clubId: club.id,
    tournamentId: tournament.id,
    actorId: maya.id,
  });
  return { ...fixture, tournament, reference };
}

async function readDeliveredMail(tournamentFields, clubFields) {
  const { priya, reference } = await prepareNews(tournamentFields, clubFields);
  await deliverNews(services, reference);
  return { priya, mail: (await listMails(priya.email))[0] };
}

/** Returns services whose mail server answers `email` with `reply`. */
function createRefusingServices(email, reply) {
  const sendMail = (mail) =>
    mail.to === email
      ? Promise.reject(Object.assign(new Error('Refused'), reply))
      : services.sendMail(mail);
  return { ...services, sendMail };
}

const findCalendarLine = ({ calendar }, name) =>
  calendar.match(new RegExp(`^${name}:.*`, 'm'))[0].trim();

describe('a mail', () => {
  test("gives the start in the club's time zone, by name", async () => {
    const startsAt = Date.UTC(2040, 0, 7, 3);
    const { mail } = await readDeliveredMail({ startsAt }, { timeZone: 'America/Chicago' });
    for (const part of [mail.text, mail.html]) {
      expect(part).toContain('Fri 6 January 2040, 21:00 Chicago time');
    }
  });

  test("keeps users' text as text", async () => {
    const { mail } = await readDeliveredMail({ title: '<b>Cup</b>', venueNote: '<img src=x>' });
    expect(mail.subject).toBe('New tournament: <b>Cup</b>');
    expect(mail.html).not.toMatch(/<b>|<img/);
  });

  test('about a new time updates the calendar entry of the first mail', async () => {
    const { club, priya, tournament, reference } = await prepareNews();
    await deliverNews(services, reference);
    await database
      .doc(`tournaments/${tournament.id}`)
      .update({ startsAt: new Date('2040-01-07T19:00Z') });
    await waitForNews(club, 'newTime');
    const [second, first] = await listMails(priya.email);
    expect(findCalendarLine(second, 'UID')).toBe(findCalendarLine(first, 'UID'));
    expect(findCalendarLine(second, 'DTSTART')).toBe('DTSTART:20400107T190000Z');
  });

  test('about a series lists each tournament in one calendar file', async () => {
    const seriesId = generateId();
    const { club, priya, tournament, reference } = await prepareNews({ seriesId, seriesNumber: 1 });
    await createTournament(club, { seriesId, seriesNumber: 2 });
    await database.doc(`tournaments/${tournament.id}`).update({ announcedTournamentCount: 2 });
    await deliverNews(services, reference);
    const [mail] = await listMails(priya.email);
    expect(mail.subject).toMatch(/^2 new tournaments/);
    expect(mail.calendar.match(/BEGIN:VEVENT/g)).toHaveLength(2);
  });
});

describe('a delivery', () => {
  const TEMPORARY_REFUSAL = { command: 'RCPT TO', responseCode: 451 };

  test('mails each member once when its trigger runs twice at a time', async () => {
    const { members, reference } = await prepareNews();
    await Promise.allSettled([1, 2].map(() => deliverNews(services, reference)));
    await deliverNews(services, reference);
    expect(await listMailedNames(members, '')).toEqual(['Priya', 'Tom']);
  });

  test('that is refused still pushes to everyone and mails the others', async () => {
    const { club, members, tom, reference } = await prepareNews();
    const refusingServices = createRefusingServices(tom.email, TEMPORARY_REFUSAL);
    await expect(deliverNews(refusingServices, reference)).rejects.toThrow('1 mails');
    expect(await listPushedNames(club)).toEqual(['Priya', 'Tom']);
    expect(await listMailedNames(members, '')).toEqual(['Priya']);
  });

  test('that is retried mails only those who are left', async () => {
    const { members, tom, reference } = await prepareNews();
    await deliverNews(createRefusingServices(tom.email, TEMPORARY_REFUSAL), reference).catch(
      () => {},
    );
    await deliverNews(services, reference);
    expect(await listMailedNames(members, '')).toEqual(['Priya', 'Tom']);
  });

  test('is not retried for an address that is rejected for good', async () => {
    const { tom, reference } = await prepareNews();
    const rejection = { command: 'RCPT TO', responseCode: 550 };
    await deliverNews(createRefusingServices(tom.email, rejection), reference);
    expect(await readDocument(reference.path)).toMatchObject({ isDelivered: true });
  });
});

describe('unsubscribing', () => {
  async function readUnsubscribeUrl() {
    const { priya, mail } = await readDeliveredMail();
    const header = mail.headers.find((line) => line.startsWith('List-Unsubscribe:'));
    const isSubscribed = async () =>
      (await readDocument(`users/${priya.id}`)).notifyByMail !== false;
    return { url: header.match(/<(.*)>/s)[1], isSubscribed };
  }

  test("takes one POST to the mail's header link", async () => {
    const { url, isSubscribed } = await readUnsubscribeUrl();
    await fetch(url, { method: 'POST', body: new URLSearchParams('List-Unsubscribe=One-Click') });
    expect(await isSubscribed()).toBe(false);
  });

  test('is not caused by a scanner that opens the link', async () => {
    const { url, isSubscribed } = await readUnsubscribeUrl();
    expect(await (await fetch(url)).text()).toContain('Stop e-mail');
    expect(await isSubscribed()).toBe(true);
  });

  test('is refused with another token', async () => {
    const { url, isSubscribed } = await readUnsubscribeUrl();
    expect((await fetch(`${url}0`, { method: 'POST' })).status).toBe(404);
    expect(await isSubscribed()).toBe(true);
  });
});
