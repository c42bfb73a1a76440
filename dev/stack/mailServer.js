import { once } from 'node:events';
import { createServer } from 'node:http';
import escapeHtml from 'escape-html';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { HOST } from '../settings.js';
import { listenOnPort } from './ports.js';

const MAX_MAIL_COUNT = 500;

function renderInbox(mails) {
  const sections = mails.map(
    ({ to, subject, html }) => `<h2>${escapeHtml(subject)} <small>to ${escapeHtml(to)}</small></h2>
      <iframe width="100%" height="560" srcdoc="${escapeHtml(`<base target="_blank">${html}`)}"></iframe>`,
  );
  return `<!doctype html><meta charset="utf-8"><title>Feltnight inbox</title>
    <body style="font-family: sans-serif">${sections.join('') || '<p>No mail yet.</p>'}</body>`;
}

/**
 * Receives SMTP on `ports.smtp`, and lists it on `ports.inbox` as a page and at `/mails.json`.
 * The parameter `to` selects one address.
 */
export async function startMailServer(ports) {
  const mails = [];
  const smtpServer = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(({ to, subject, text, html, attachments, headerLines }) => {
        const calendar = attachments[0]?.content.toString();
        const headers = headerLines.map(({ line }) => line);
        mails.unshift({ to: to.text, subject, text, html, calendar, headers });
        mails.splice(MAX_MAIL_COUNT);
        callback();
      }, callback);
    },
  });
  // A sender that disconnects in the middle of a mail emits an error, which would end the process.
  smtpServer.on('error', (error) => console.error(`SMTP server: ${error.message}`));
  await once(smtpServer.listen(ports.smtp, HOST), 'listening');

  const inboxServer = createServer((request, response) => {
    const { pathname, searchParams } = new URL(request.url, `http://${HOST}`);
    const isJson = pathname === '/mails.json';
    const selectedMails = mails.filter(({ to }) => to === (searchParams.get('to') ?? to));
    response.setHeader('Content-Type', isJson ? 'application/json' : 'text/html');
    response.end(isJson ? JSON.stringify(selectedMails) : renderInbox(selectedMails));
  });
  const stopInbox = await listenOnPort(inboxServer, ports.inbox);
  return () => Promise.all([stopInbox(), new Promise((resolve) => smtpServer.close(resolve))]);
}
