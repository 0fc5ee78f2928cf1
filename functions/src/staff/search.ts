import type {Query} from 'firebase-admin/firestore';
import {MAX_IDS, type BookingMatch} from '../../../domain/api/staff';
import {plainCode} from '../../../domain/codes';
import {parseContact} from '../../../domain/contact';
import type {Contact} from '../../../domain/model/contact';
import type {User} from '../../../domain/model/user';
import {refuse} from '../../../domain/refusal';
import type {Context} from '../core/context';
import {list} from '../core/store';

/** An e-mail need not be proved here: most customers sign up with a password. */
async function holderOf({db}: Context, {kind, value}: Contact): Promise<User | undefined> {
  const [user] = await list<User>(
    kind === 'phone'
      ? db.collection('users').where('phone', '==', value).limit(1)
      : db.collection('users').where('email', '==', value).limit(1),
  );
  return user;
}

export async function findBookings(
  context: Context,
  {text}: {text: string},
): Promise<BookingMatch | null> {
  const contact = parseContact(text);
  if (!contact) {
    const [, code] = /^(?:GH)?(\w{4})$/.exec(plainCode(text)) ?? refuse('searchUnreadable');
    return {field: 'code', value: `GH-${code}`};
  }
  const user = await holderOf(context, contact);
  return user ? {field: user.role === 'pro' ? 'providerId' : 'customerId', value: user.id} : null;
}

/** Firestore compares case too, so a name is looked up in each way that people write their own. */
function spellings(text: string): string[] {
  const typed = text.normalize('NFC').trim().replace(/\s+/g, ' ');
  const lower = typed.toLowerCase();
  const capitalised = (at: RegExp) => lower.replace(at, letter => letter.toUpperCase());
  const titled = capitalised(/(?<=^|[\s-])\p{L}/gu);
  const withParticles = titled.replace(/ (De|Del|Dela|Delos)\b/g, word => word.toLowerCase());
  return [
    ...new Set([typed, lower, lower.toUpperCase(), capitalised(/^./u), titled, withParticles]),
  ];
}

export async function findPros(context: Context, {text}: {text: string}): Promise<string[]> {
  const {db} = context;
  const contact = parseContact(text);
  if (contact) {
    const user = await holderOf(context, contact);
    return user?.role === 'pro' ? [user.id] : [];
  }
  const queries = spellings(text).flatMap((from): Query[] => {
    const to = `${from}\uf8ff`;
    return [
      db
        .collection('users')
        .where('role', '==', 'pro')
        .where('name', '>=', from)
        .where('name', '<', to)
        .limit(MAX_IDS),
      db.collection('providers').where('name', '==', from).limit(MAX_IDS),
      db
        .collection('providers')
        .where('businessName', '>=', from)
        .where('businessName', '<', to)
        .limit(MAX_IDS),
    ];
  });
  const pages = await Promise.all(queries.map(query => query.select().get()));
  const ids = pages.flatMap(({docs}) => docs.map(({id}) => id));
  return [...new Set(ids)].slice(0, MAX_IDS);
}
