// Nodemailer waits 30 s to 10 minutes by default, which is longer than a user waits for a link.
const DEFAULT_TIMEOUT_MS = 8000;
const TIMEOUT_OPTIONS = ['connectionTimeout', 'greetingTimeout', 'socketTimeout', 'dnsTimeout'];

/** Nodemailer reads its options from the URL's query, where a deployment can also set them. */
function addTimeouts(smtpUrl, timeoutMs) {
  const url = new URL(smtpUrl);
  for (const name of TIMEOUT_OPTIONS) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, timeoutMs);
  }
  return url.href;
}

/** Returns `sendMail(message)`, which rejects when the server refuses or is silent for `timeoutMs`. */
export function createMailSender(getMailSettings, { timeoutMs = DEFAULT_TIMEOUT_MS } = {}) {
  return async function sendMail(message) {
    // Loaded on first use, to keep it out of every other function's cold start.
    const { createTransport } = await import('nodemailer');
    const { smtpUrl, from } = getMailSettings();
    await createTransport(addTimeouts(smtpUrl, timeoutMs)).sendMail({ from, ...message });
  };
}
