import {parseEmail, type Contact, type ContactKind} from './model/contact';
import {parseMobile} from './phone';
import {refuse} from './refusal';

const kindOf = (text: string): ContactKind => (/[@＠a-z]/i.test(text) ? 'email' : 'phone');

/** The one clean form of a typed phone number or e-mail address, so that each is one account. */
export function parseContact(text: string, kind = kindOf(text)): Contact | null {
  const value = kind === 'phone' ? parseMobile(text) : parseEmail(text);
  return value ? {kind, value} : null;
}

/** Like `parseContact`, but refuses with the cause. */
export const readContact = (text: string, kind = kindOf(text)): Contact =>
  parseContact(text, kind) ?? refuse(kind === 'phone' ? 'badPhone' : 'badEmail');
