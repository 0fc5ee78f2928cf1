/** What the server says about accounts, by SMS and by mail. */
import type {Language, Wording} from '../../../domain/language';
import type {Invitation} from '../../../domain/model/invitation';
import {CODE_LIFE} from '../../../domain/signIn';
import {MINUTE} from '../../../domain/time';

const MINUTES = CODE_LIFE / MINUTE;

const CODE_WORDS = {
  en: {
    heading: 'Your Ginhawa code',
    warning: `It works for ${MINUTES} minutes. Never share it, even with our staff.`,
    notYou: 'If you didn’t ask for it, you can ignore this e-mail.',
  },
  fil: {
    heading: 'Ang Ginhawa code mo',
    warning: `Gagana ito nang ${MINUTES} minuto. Huwag ibigay kaninuman, kahit sa staff namin.`,
    notYou: 'Kung hindi ikaw ang humingi nito, huwag na lang pansinin ang e-mail na ito.',
  },
};

export function codeMessage(code: string, language: Language) {
  const {heading, warning, notYou} = CODE_WORDS[language];
  const subject = `${heading}: ${code}`;
  return {
    sms: `${subject}. ${warning}`,
    language,
    subject,
    heading,
    code,
    paragraphs: [warning, notYou],
  };
}

const INVITED_AS: Record<Invitation['role'], Wording> = {
  pro: {en: 'a pro', fil: 'pro'},
  staff: {en: 'staff', fil: 'staff'},
};

/** An invitee has no account, and so no language yet: the mail speaks both. */
export function invitationMessage({role}: Invitation, webUrl?: string) {
  const {en, fil} = INVITED_AS[role];
  const heading = `You are invited to join Ginhawa as ${en}`;
  return {
    sms: `${heading}. Sign in with this number. Mag-sign in gamit ang numerong ito. ${webUrl ?? ''}`.trim(),
    language: 'en' as const,
    subject: heading,
    heading,
    paragraphs: [
      'Open Ginhawa, enter this e-mail address, and choose “E-mail me a code”.',
      `Iniimbitahan kang sumali sa Ginhawa bilang ${fil}. Buksan ang Ginhawa, ilagay ang e-mail na ito, at piliin ang “I-e-mail sa akin ang code”.`,
    ],
    button: webUrl ? {label: 'Open Ginhawa', url: webUrl} : undefined,
  };
}
