import { MAGIC_LINK_LIFETIME_MIN } from '@feltnight/domain/accounts';
import { darkColors, lightColors } from '@feltnight/theme';

const TEXTS = {
  signIn: {
    subject: 'Sign in to Feltnight',
    heading: 'Your seat is ready',
    message: 'Use this link to sign in to Feltnight.',
    action: 'Sign in',
  },
  resetPassword: {
    subject: 'Choose a new Feltnight password',
    heading: 'Choose a new password',
    message: 'This link signs you in and lets you choose a new password.',
    action: 'Choose a password',
  },
  verifyAddress: {
    subject: 'Confirm your address for Feltnight',
    heading: 'Confirm your address',
    message: "Open this link on the device where you're signed in to Feltnight.",
    action: 'Confirm address',
  },
  deleteAccount: {
    subject: "Confirm it's you to delete your Feltnight account",
    heading: "Confirm it's you",
    message:
      "You asked to delete your account. This link signs you in, and we'll ask once more before anything is deleted.",
    action: 'Continue',
  },
  deleteClub: {
    subject: "Confirm it's you to delete your club on Feltnight",
    heading: "Confirm it's you",
    message:
      "You asked to delete a club. This link signs you in to the console, and we'll ask once more before anything is deleted.",
    action: 'Continue',
  },
};

const FONT_FAMILY = "Outfit, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";

function escapeHtml(text) {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

// Mail clients drop style sheets and most layout properties, hence the table and inline styles.
function renderHtml({ subject, heading, message, action, url, notice }) {
  const { background, card, border, text, textSecondary, accent, primary, onPrimary } = lightColors;
  const href = escapeHtml(url);
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${subject}</title></head>
<body style="margin:0;padding:24px 16px;background:${background};font-family:${FONT_FAMILY};color:${text}">
<table role="presentation" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;overflow:hidden;border:1px solid ${border};border-radius:20px;background:${card}">
<tr><td style="padding:22px 28px;border-bottom:6px solid ${darkColors.tableCenter};background:${darkColors.background};color:${darkColors.text};font-size:26px;font-weight:800">Felt<span style="color:${darkColors.accent}">night</span></td></tr>
<tr><td style="padding:28px">
<h1 style="margin:0 0 8px;font-size:24px">${heading}</h1>
<p style="margin:0 0 24px;font-size:16px;line-height:1.5">${message}</p>
<a href="${href}" style="display:block;padding:15px;border-radius:14px;background:${primary};color:${onPrimary};font-size:16px;font-weight:700;text-align:center;text-decoration:none">${action}</a>
<p style="margin:24px 0 12px;font-size:14px;line-height:1.5;color:${textSecondary}">${escapeHtml(notice)}</p>
<a href="${href}" style="font-size:12px;color:${accent};word-break:break-all">${href}</a>
</td></tr>
</table>
</body>
</html>`;
}

/** Returns the message for `services.sendMail`. */
export function buildMagicLinkMail({ email, purpose, url }) {
  const texts = TEXTS[purpose];
  const notice = `The link is for ${email} and works once, for ${MAGIC_LINK_LIFETIME_MIN} minutes. Don't share it. If you didn't ask for it, ignore this mail.`;
  return {
    to: email,
    subject: texts.subject,
    text: [texts.heading, texts.message, url, notice].join('\n\n'),
    html: renderHtml({ ...texts, url, notice }),
  };
}
