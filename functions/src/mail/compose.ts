import type {Language, Wording} from '../../../domain/language';
import type {Mail} from '../core/ports';

interface Row {
  label: string;
  value: string;
  /** Set apart, as a receipt's total is. */
  strong?: boolean;
}

/** Every part is plain text, whoever wrote it. */
export interface Letter extends Pick<Mail, 'key' | 'to' | 'subject'> {
  language: Language;
  heading: string;
  /** Shown large under the heading, to be copied. */
  code?: string;
  paragraphs: string[];
  rows?: Row[];
  button?: {label: string; url: string};
}

const FOOTER: Wording = {
  en: 'Ginhawa · Home and wellness care, across Metro Manila',
  fil: 'Ginhawa · Alaga sa bahay at sarili, sa buong Metro Manila',
};

const escape = (text: string) =>
  text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);

/** Mail programs drop style sheets, so each element carries its own style. */
const element = (tag: string, style: string, text: string) =>
  `<${tag} style="${style}">${escape(text).replaceAll('\n', '<br>')}</${tag}>`;

function rowHtml({label, value, strong}: Row): string {
  const cell = `padding:8px 0;border-top:1px solid #E2E8F0;font-weight:${strong ? 700 : 400}`;
  return `<tr>${element('td', cell, label)}${element('td', `${cell};text-align:right`, value)}</tr>`;
}

const BUTTON =
  'display:inline-block;padding:14px 24px;border-radius:16px;background:#2B6CB0;color:#FFFFFF;font-weight:700;text-decoration:none';
const CODE =
  'margin:0 0 16px;padding:16px;border-radius:16px;background:#E6F0FA;color:#2C5282;font-size:32px;font-weight:700;letter-spacing:8px;text-align:center';

function htmlOf({language, heading, code, paragraphs, rows, button}: Letter): string {
  const body = [
    element('h1', 'margin:0 0 16px;font-size:22px;line-height:28px', heading),
    code && element('p', CODE, code),
    ...paragraphs.map(paragraph => element('p', 'margin:0 0 16px', paragraph)),
    rows &&
      `<table style="width:100%;margin:0 0 16px;border-collapse:collapse">${rows.map(rowHtml).join('')}</table>`,
    button && `<a href="${escape(button.url)}" style="${BUTTON}">${escape(button.label)}</a>`,
  ];
  return `<!doctype html>
<html lang="${language}">
<head><meta charset="utf-8"><meta name="viewport" content="width=device-width"></head>
<body style="margin:0;padding:24px 12px;background:#F5F7FA;color:#1A202C;font:15px/22px 'Plus Jakarta Sans',Helvetica,Arial,sans-serif">
<div style="max-width:480px;margin:0 auto">
<div style="padding:20px 24px;border-radius:20px 20px 0 0;background:#2B6CB0;color:#FFFFFF;font-size:22px;font-weight:700">Ginhawa</div>
<div style="padding:24px;border-radius:0 0 20px 20px;background:#FFFFFF">
${body.filter(Boolean).join('\n')}
</div>
${element('p', 'color:#566378;font-size:13px;text-align:center', FOOTER[language])}
</div>
</body>
</html>`;
}

const textOf = ({language, heading, code, paragraphs, rows, button}: Letter): string =>
  [
    heading,
    code,
    ...paragraphs,
    rows?.map(({label, value}) => `${label}: ${value}`).join('\n'),
    button && `${button.label}: ${button.url}`,
    FOOTER[language],
  ]
    .filter(Boolean)
    .join('\n\n');

export const composeMail = (letter: Letter): Mail => ({
  key: letter.key,
  to: letter.to,
  subject: letter.subject.replace(/\s+/g, ' '),
  text: textOf(letter),
  html: htmlOf(letter),
});
