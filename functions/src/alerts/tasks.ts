/** News that leaves the app. A task may run twice, so each send's key comes from the work's id. */
import {provedContacts, type User} from '../../../domain/model/user';
import type {Work} from '../../../domain/model/work';
import {ALERT_LIFE} from '../../../domain/notify';
import {paths} from '../../../domain/paths';
import type {Context} from '../core/context';
import {logFailure} from '../core/log';
import {list, read} from '../core/store';
import {composeMail} from '../mail/compose';
import {
  alertLetter,
  alertText,
  OPEN_APP,
  receiptLetter,
  unmatchedLetter,
  type Draft,
} from './letters';

/** About a day, at the sweep's pace. */
const MAX_TRIES = 28;
const MAX_STAFF_TOLD = 50;

async function mail({ports}: Context, work: Work, reader: User, {path, ...draft}: Draft) {
  const {id, language} = reader;
  const to = provedContacts(reader).find(({kind}) => kind === 'email')?.value;
  if (!to) return;
  const button = ports.webUrl ? {label: OPEN_APP[language], url: ports.webUrl + path} : undefined;
  try {
    await ports.mail?.send(composeMail({...draft, key: `${work.id}-${id}`, to, language, button}));
  } catch (error) {
    if (work.tries < MAX_TRIES) throw error;
    logFailure('A mail was given up', {kind: work.kind, workId: work.id}, error);
  }
}

export const alertTasks: Pick<Context['tasks'], 'alert' | 'receipt' | 'unmatchedAlert'> = {
  async alert(context, work) {
    const {ports, now} = context;
    const {notification} = work;
    const stale = now >= notification.createdAt + (ALERT_LIFE[notification.kind] ?? 0);
    const reader =
      !stale && (ports.sms || ports.mail) && (await read(context, paths.user(work.userId)));
    if (!reader) return;
    if (ports.sms && reader.phone) {
      await ports.sms.send({key: work.id, to: reader.phone, text: alertText(notification, reader)});
    } else {
      await mail(context, work, reader, alertLetter(notification, reader));
    }
  },

  async receipt(context, work) {
    const booking = context.ports.mail && (await read(context, paths.booking(work.bookingId)));
    const reader = booking && (await read(context, paths.user(booking.customerId)));
    if (reader) await mail(context, work, reader, receiptLetter(booking, reader));
  },

  async unmatchedAlert(context, work) {
    const {db, ports} = context;
    const booking = await read(context, paths.booking(work.bookingId));
    if (booking?.status !== 'unmatched') return;
    const staff = await list<User>(
      db
        .collection('users')
        .where('role', '==', 'staff')
        .where('deletedAt', '==', null)
        .limit(MAX_STAFF_TOLD),
    );
    const sends = staff.map(async reader => {
      const letter = unmatchedLetter(booking, reader);
      if (reader.emailProved || !reader.phone) return mail(context, work, reader, letter);
      await ports.sms?.send({
        key: `${work.id}-${reader.id}`,
        to: reader.phone,
        text: `Ginhawa: ${letter.subject}`,
      });
    });
    await Promise.allSettled(sends);
    // One reader is enough: trying again for one bad address would mail the others again.
    if (sends.length > 0) await Promise.any(sends);
  },
};
