import {newReferralCode} from '../../../domain/codes';
import {newCustomer} from '../../../domain/model/customer';
import type {Invitation} from '../../../domain/model/invitation';
import {newProvider, type Provider} from '../../../domain/model/provider';
import type {User} from '../../../domain/model/user';
import {paths} from '../../../domain/paths';
import type {Records} from '../../../domain/records';
import {refuse} from '../../../domain/refusal';
import type {Context} from '../core/context';
import {transact, type Unit} from '../core/store';
import {takeInvitation} from './invitations';
import {publishProfile} from './proProfile';

async function addCustomer(unit: Unit, id: string): Promise<void> {
  const {records, load} = unit;
  const code = newReferralCode(records.random);
  await load(paths.referralCode(code));
  if (records.find(paths.referralCode(code))) return addCustomer(unit, id);
  records.put(paths.referralCode(code), {id: code, ownerId: id});
  records.put(paths.customer(id), newCustomer(id, code));
}

export function removeCustomer(records: Records, id: string): void {
  records.remove(paths.referralCode(records.get(paths.customer(id)).referralCode));
  records.remove(paths.customer(id));
}

function addPro(records: Records, user: User, details: Partial<Provider> = {}): void {
  const pro = records.put(paths.provider(user.id), {...newProvider(user.id), ...details});
  publishProfile(records, user, pro);
}

function grant(records: Records, user: User, {role, categoryIds, gender}: Invitation): void {
  removeCustomer(records, user.id);
  user.role = role;
  if (role === 'pro') addPro(records, user, {categoryIds, gender});
}

/**
 * Gives a sign-in its account, in `role` if it is new, and records what a code has just `proved`.
 * Then it grants any invitation that waits, and keeps the role claim in step.
 */
export async function ensureAccount(
  context: Context,
  id: string,
  {role, language}: Pick<User, 'role' | 'language'>,
  proved: Partial<User> = {},
): Promise<User> {
  const login = await context.auth.getUser(id);

  async function addUser(unit: Unit): Promise<User> {
    const user = unit.records.put(paths.user(id), {
      id,
      role,
      name: '',
      photo: null,
      language,
      phone: login.phoneNumber ?? null,
      email: login.email ?? null,
      emailProved: false,
      sessionsFrom: 0,
      createdAt: unit.records.now,
      deletedAt: null,
    });
    if (role === 'customer') await addCustomer(unit, id);
    if (role === 'pro') addPro(unit.records, user);
    return user;
  }

  const account = await transact(context, async unit => {
    await unit.load(paths.user(id));
    const user = unit.records.find(paths.user(id)) ?? (await addUser(unit));
    if (user.deletedAt) refuse('signedOut');
    Object.assign(user, proved);
    const invitation = await takeInvitation(unit, user);
    if (invitation) grant(unit.records, user, invitation);
    return user;
  });
  if (login.customClaims?.role !== account.role) {
    await context.auth.setCustomUserClaims(id, {role: account.role});
  }
  return account;
}
