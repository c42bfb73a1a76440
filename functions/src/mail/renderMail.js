import { darkColors, lightColors } from '@feltnight/theme';
import escapeHtml from 'escape-html';

const FONT_FAMILY = "Outfit, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const { background, card, raised, border, text, textSecondary, accent, primary, onPrimary } =
  lightColors;

export const BUTTON_STYLE = `display:block;box-sizing:border-box;width:100%;margin-top:24px;padding:15px;border:0;border-radius:14px;background:${primary};color:${onPrimary};font:700 16px ${FONT_FAMILY};text-align:center;text-decoration:none`;

// The inline styles are the light theme. A client that keeps style sheets also gets the dark one.
const DARK_STYLE = `@media (prefers-color-scheme:dark){
body{background:${darkColors.background}!important;color:${darkColors.text}!important}
.card{background:${darkColors.card}!important;border-color:${darkColors.border}!important}
.detail{background:${darkColors.raised}!important}
.secondary{color:${darkColors.textSecondary}!important}
.link{color:${darkColors.accent}!important}}`;

/** Mail clients drop most layout properties, hence the table. `contentHtml` is not escaped. */
export function renderPage({ heading, message, contentHtml = '' }) {
  return `<!doctype html>
<html lang="en">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><meta name="color-scheme" content="light dark"><title>${escapeHtml(heading)}</title><style>${DARK_STYLE}</style></head>
<body style="margin:0;padding:24px 12px;background:${background};font-family:${FONT_FAMILY};color:${text}">
<table role="presentation" class="card" align="center" cellpadding="0" cellspacing="0" style="width:100%;max-width:480px;overflow:hidden;border:1px solid ${border};border-radius:20px;background:${card}">
<tr><td style="padding:20px;border-bottom:6px solid ${darkColors.tableCenter};background:${darkColors.background};color:${darkColors.text};font-size:26px;font-weight:800">Felt<span style="color:${darkColors.accent}">night</span></td></tr>
<tr><td style="padding:24px 20px;word-break:break-word">
<h1 style="margin:0 0 8px;font-size:24px">${escapeHtml(heading)}</h1>
<p style="margin:0;font-size:16px;line-height:1.5">${escapeHtml(message)}</p>
${contentHtml}
</td></tr>
</table>
</body>
</html>`;
}

function renderDetails(details) {
  if (details.length === 0) return '';
  const rows = details.map(
    ([label, value]) =>
      `<div style="padding:6px 0"><div class="secondary" style="font-size:13px;color:${textSecondary}">${escapeHtml(label)}</div><div style="font-size:15px;font-weight:600">${escapeHtml(value)}</div></div>`,
  );
  return `<div class="detail" style="margin-top:20px;padding:10px 16px;border-radius:14px;background:${raised}">${rows.join('')}</div>`;
}

/**
 * Returns `{ text, html }`. Every field is plain text. `details` are `[label, value]` pairs, and
 * `action` and `footerLink` are `{ label, url }`.
 */
export function renderMail({ heading, message, details = [], action, notice, footerLink }) {
  const contentHtml = `${renderDetails(details)}
<a href="${escapeHtml(action.url)}" style="${BUTTON_STYLE}">${escapeHtml(action.label)}</a>
<p class="secondary" style="margin:24px 0 12px;font-size:14px;line-height:1.5;color:${textSecondary}">${escapeHtml(notice)}</p>
<a class="link" href="${escapeHtml(footerLink.url)}" style="font-size:13px;color:${accent}">${escapeHtml(footerLink.label)}</a>`;
  const formatLink = ({ label, url }) => `${label}: ${url}`;
  const paragraphs = [
    heading,
    message,
    details.map(([label, value]) => `${label}: ${value}`).join('\n'),
    formatLink(action),
    notice,
    footerLink.url !== action.url && formatLink(footerLink),
  ];
  return {
    text: paragraphs.filter(Boolean).join('\n\n'),
    html: renderPage({ heading, message, contentHtml }),
  };
}
