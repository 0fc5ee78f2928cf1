/** What goes out by SMS and mail, in the reader's language. */
import type {Wording} from '../../../domain/language';
import {bookingPath} from '../../../domain/links';
import type {Booking} from '../../../domain/model/booking';
import type {Notification} from '../../../domain/model/notification';
import type {User} from '../../../domain/model/user';
import {formatPesos} from '../../../domain/money';
import {notificationText} from '../../../domain/notificationText';
import {dayOf} from '../../../domain/time';
import {timeText} from '../../../domain/timeText';
import type {Letter} from '../mail/compose';

/** `path` is where its button leads in the app. */
export type Draft = Pick<Letter, 'subject' | 'heading' | 'paragraphs' | 'rows'> & {path: string};

export const OPEN_APP: Wording = {en: 'Open Ginhawa', fil: 'Buksan ang Ginhawa'};

const WORDS = {
  receipt: {en: 'Your Ginhawa receipt', fil: 'Ang resibo mo sa Ginhawa'},
  thanks: {en: 'Thank you for booking with us.', fil: 'Salamat sa pag-book sa amin.'},
  booking: {en: 'Booking', fil: 'Booking'},
  when: {en: 'When', fil: 'Kailan'},
  where: {en: 'Where', fil: 'Saan'},
  service: {en: 'Service', fil: 'Serbisyo'},
  pro: {en: 'Pro', fil: 'Pro'},
  sameDay: {en: 'Same-day surcharge', fil: 'Dagdag sa same-day'},
  loyalty: {en: 'Loyalty discount', fil: 'Loyalty discount'},
  referral: {en: 'Referral discount', fil: 'Referral discount'},
  total: {en: 'Total', fil: 'Kabuuan'},
  method: {en: 'Payment method', fil: 'Paraan ng bayad'},
  unmatched: {en: 'A booking needs a pro', fil: 'May booking na walang pro'},
  assign: {
    en: 'No pro took this booking. Assign one before it is due to start.',
    fil: 'Walang pro na tumanggap sa booking na ito. Mag-assign bago ang oras ng simula.',
  },
} satisfies Record<string, Wording>;

const METHODS = {gcash: 'GCash', grabpay: 'GrabPay', card: 'Card'};

/** It has no link, as scam texts do, and none of the signs that halve what a text can hold. */
export function alertText(notification: Notification, reader: User): string {
  const {title, body, about} = notificationText(notification, reader);
  return `Ginhawa: ${[title, about, body].filter(Boolean).join('. ')}`
    .replaceAll('₱', 'PHP ')
    .replaceAll(' ·', ',')
    .replaceAll('’', "'");
}

export function alertLetter(notification: Notification, reader: User): Draft {
  const {title, body, about} = notificationText(notification, reader);
  const {booking} = notification;
  return {
    subject: booking ? `${title} (${booking.code})` : title,
    heading: title,
    paragraphs: about ? [about, body] : [body],
    // A pro can't open a booking that is only on offer, or no longer theirs.
    path: booking && reader.role === 'customer' ? bookingPath(booking.id) : '',
  };
}

function writerFor(booking: Booking, {language}: User) {
  const when = timeText(language);
  const {code, scheduledAt} = booking;
  const row = (label: Wording, value: string) => ({label: label[language], value});
  const letter = (
    heading: Wording,
    paragraph: Wording,
    rows: NonNullable<Draft['rows']>,
  ): Draft => ({
    subject: `${heading[language]} (${code})`,
    heading: heading[language],
    paragraphs: [paragraph[language]],
    rows: [
      row(WORDS.booking, code),
      row(WORDS.when, `${when.dateWithYear(dayOf(scheduledAt))} · ${when.time(scheduledAt)}`),
      ...rows,
    ],
    path: bookingPath(booking.id),
  });
  return {row, letter};
}

export function receiptLetter(booking: Booking, reader: User): Draft {
  const {row, letter} = writerFor(booking, reader);
  const {service, providerName, surcharge, appliedDiscount, total} = booking;
  const amount = (label: Wording, centavos: number) => row(label, formatPesos(centavos));
  return letter(WORDS.receipt, WORDS.thanks, [
    ...(providerName ? [row(WORDS.pro, providerName)] : []),
    amount(service.name, booking.finalPrice ?? booking.basePrice),
    ...service.addOns.map(({name, price}) => amount(name, price)),
    ...(surcharge > 0 ? [amount(WORDS.sameDay, surcharge)] : []),
    ...(appliedDiscount ? [amount(WORDS[appliedDiscount.kind], -booking.discount)] : []),
    {...amount(WORDS.total, total), strong: true},
    ...(total > 0 ? [row(WORDS.method, METHODS[booking.method])] : []),
  ]);
}

export function unmatchedLetter(booking: Booking, reader: User): Draft {
  const {row, letter} = writerFor(booking, reader);
  return letter(WORDS.unmatched, WORDS.assign, [
    row(WORDS.service, booking.service.name[reader.language]),
    row(WORDS.where, booking.locality.city),
  ]);
}
