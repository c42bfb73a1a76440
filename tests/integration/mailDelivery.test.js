// The mail boundary: nodemailer against an SMTP server that refuses or stalls, and the link as a
// mail app hands it on.
import { parseMagicLinkToken } from '@feltnight/domain/accounts';
import { SMTPServer } from 'smtp-server';
import { describe, expect, test } from 'vitest';
import { HOST } from '../../dev/settings.js';
import { sendMagicLink } from '../../functions/src/accounts/magicLinks.js';
import { createMailSender } from '../../functions/src/createMailSender.js';
import { generateEmail } from '../support/accounts.js';
import { deferCleanUp } from '../support/cleanUp.js';
import { createClient, listMails } from '../support/clients.js';
import { services } from '../support/stack.js';

const MAIL_FAILURE = { code: 'mail-failed', userMessage: 'Could not send link, try again' };

/** Returns the services with an SMTP server of the test's own. `senderOptions` may set a timeout. */
async function createServicesWithServer(handlers, senderOptions) {
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    ...handlers,
  });
  // A sender that times out may reset its connection, which the server reports as an error.
  server.on('error', () => {});
  await new Promise((resolve) => server.listen(0, HOST, resolve));
  deferCleanUp(() => new Promise((resolve) => server.close(resolve)));
  const smtpUrl = `smtp://${HOST}:${server.server.address().port}`;
  const getMailSettings = () => ({ smtpUrl, from: 'hello@feltnight.test' });
  const sendMail = createMailSender(getMailSettings, senderOptions);
  return { ...services, sendMail };
}

function createRefusingServices() {
  const refusal = Object.assign(new Error('Mailbox unavailable'), { responseCode: 550 });
  return createServicesWithServer({ onRcptTo: (address, session, callback) => callback(refusal) });
}

function sendLink(mailServices, email) {
  return sendMagicLink.execute(mailServices, { email, purpose: 'signIn', returnPath: '/' }, {});
}

describe('an SMTP server that refuses', () => {
  test('makes the request fail', async () => {
    const request = sendLink(await createRefusingServices(), generateEmail());
    await expect(request).rejects.toMatchObject(MAIL_FAILURE);
  });

  test("does not use up the address's hourly limit", async () => {
    const refusingServices = await createRefusingServices();
    const email = generateEmail();
    for (let attemptCount = 0; attemptCount < 5; attemptCount += 1) {
      await expect(sendLink(refusingServices, email)).rejects.toMatchObject(MAIL_FAILURE);
    }
    await sendLink(services, email);
    expect(await listMails(email)).toHaveLength(1);
  });
});

describe('an SMTP server that stalls', () => {
  test('makes the request fail when it sends no greeting', async () => {
    const silentServices = await createServicesWithServer({ onConnect() {} }, { timeoutMs: 100 });
    await expect(sendLink(silentServices, generateEmail())).rejects.toMatchObject(MAIL_FAILURE);
  });

  test('leaves the link valid when it takes the mail and never confirms it', async () => {
    let rawMail = '';
    const stalledServices = await createServicesWithServer(
      { onData: (stream) => stream.on('data', (chunk) => (rawMail += chunk)) },
      { timeoutMs: 4000 },
    );
    await expect(sendLink(stalledServices, generateEmail())).rejects.toMatchObject(MAIL_FAILURE);

    const token = parseMagicLinkToken(rawMail.replaceAll('=\r\n', '').replaceAll('=3D', '='));
    const api = await createClient();
    await expect(api.redeemMagicLink(token)).resolves.toMatchObject({ purpose: 'signIn' });
  });
});

describe('a link from a mail app', () => {
  const readButtonUrl = ({ html }) => /<a href="([^"]+)"/.exec(html)[1];

  test.each([
    ['the button of the HTML part', readButtonUrl],
    ['the plain text part', ({ text }) => /http\S+/.exec(text)[0]],
    ['a URL with a tracking query added', (mail) => readButtonUrl(mail).replace('#', '?utm=1#')],
  ])('signs in from %s', async (_, readUrl) => {
    const email = generateEmail();
    const api = await createClient();
    await api.sendMagicLink({ email });
    const [mail] = await listMails(email);
    const redemption = api.redeemMagicLink(parseMagicLinkToken(readUrl(mail)));
    await expect(redemption).resolves.toMatchObject({ purpose: 'signIn' });
  });
});
