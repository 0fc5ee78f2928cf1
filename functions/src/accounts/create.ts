import {newReferralCode} from '../../../domain/codes';
import type {Language} from '../../../domain/language';
import {newCustomer} from '../../../domain/model/customer';
import {cardFieldsOf, newProvider} from '../../../domain/model/provider';
import type {Role, User} from '../../../domain/model/user';
import {paths} from '../../../domain/paths';
import type {Context} from '../core/context';
import {transact, type Unit} from '../core/store';

async function addCustomer(unit: Unit, id: string): Promise<void> {
  const {records, load} = unit;
  const code = newReferralCode(records.random);
  await load(paths.referralCode(code));
  if (records.find(paths.referralCode(code))) return addCustomer(unit, id);
  records.put(paths.referralCode(code), {id: code, ownerId: id});
  records.put(paths.customer(id), newCustomer(id, code));
}

function addPro({records}: Unit, id: string): void {
  const pro = records.put(paths.provider(id), newProvider(id));
  records.put(paths.proCard(id), {...cardFieldsOf(pro), photo: null});
}

/** Gives a sign-in its account, in `role` if it is new, and keeps the role claim in step. */
export async function ensureAccount(
  context: Context,
  id: string,
  {role, language}: {role: Role; language: Language},
): Promise<User> {
  const login = await context.auth.getUser(id);
  const user = await transact(context, async unit => {
    const {records, load} = unit;
    await load(paths.user(id));
    const existing = records.find(paths.user(id));
    if (existing) return existing;

    if (role === 'customer') await addCustomer(unit, id);
    if (role === 'pro') addPro(unit, id);
    return records.put(paths.user(id), {
      id,
      role,
      name: '',
      photo: null,
      language,
      phone: login.phoneNumber ?? null,
      email: login.email ?? null,
      emailProved: false,
      sessionsFrom: 0,
      createdAt: records.now,
      deletedAt: null,
    });
  });
  if (login.customClaims?.role !== user.role) {
    await context.auth.setCustomUserClaims(id, {role: user.role});
  }
  return user;
}
