/** What proving a phone or an e-mail by code leads to, signed out and signed in. */
import type {accountActions} from '../../../domain/api/accounts';
import {readContact} from '../../../domain/contact';
import type {Contact} from '../../../domain/model/contact';
import {mustConfirmEmailFirst, type User} from '../../../domain/model/user';
import {refuse} from '../../../domain/refusal';
import {CODES_FROM_A_USER, CODES_FROM_AN_ADDRESS} from '../../../domain/signIn';
import type {Context, Handlers} from '../core/context';
import {throttle} from '../core/throttle';
import {sendCode, spendCode} from './codes';
import {ensureAccount} from './create';
import {canReach} from './deliver';
import {endSignIns, holderOf, loginFields} from './logins';

type CodeAction = 'sendSignInCode' | 'signInWithCode' | 'sendContactCode' | 'saveContact';

const recipientOf = ({ports}: Context, {kind, value}: Contact): Contact =>
  canReach(ports, kind) ? readContact(value, kind) : refuse('notSetUp');

const userFields = ({kind, value}: Contact): Partial<User> =>
  kind === 'phone' ? {phone: value} : {email: value, emailProved: true};

export const codeHandlers: Handlers<Pick<typeof accountActions, CodeAction>> = {
  async sendSignInCode(context, input) {
    const contact = recipientOf(context, input);
    await throttle(context, 'code', context.ip, CODES_FROM_AN_ADDRESS);
    return sendCode(context, {contact, userId: null}, input.language);
  },

  async signInWithCode(context, {code, password, language, ...typed}) {
    const {auth} = context;
    const contact = recipientOf(context, typed);
    await spendCode(context, {contact, userId: null}, code);

    const holder = await holderOf(context, contact);
    const id = holder?.id ?? (await auth.createUser(loginFields(contact))).uid;
    const proved = userFields(contact);
    // Someone else may have registered this e-mail, so every earlier way in ends.
    const takenOver = contact.kind === 'email' && holder?.proved === false;
    if (takenOver || password) proved.sessionsFrom = await endSignIns(context, id, password);
    if (takenOver) {
      await auth.updateUser(id, {...loginFields(contact), phoneNumber: null});
      proved.phone = null;
    }
    await ensureAccount(context, id, {role: 'customer', language}, proved);
    return {token: await auth.createCustomToken(id)};
  },

  async sendContactCode(context, input) {
    const {user, ports} = context;
    const contact = recipientOf(context, input);
    if (ports.mail && mustConfirmEmailFirst(user, contact.kind)) refuse('confirmEmailFirst');
    await throttle(context, 'code', user.id, CODES_FROM_A_USER);
    return sendCode(context, {contact, userId: user.id}, user.language);
  },

  async saveContact(context, {code, password, ...typed}) {
    const {auth, user} = context;
    const contact = recipientOf(context, typed);
    await spendCode(context, {contact, userId: user.id}, code);

    // Said only now, to someone who has shown that the address is theirs.
    const holder = await holderOf(context, contact);
    if (holder && holder.id !== user.id) refuse('contactTaken');
    await auth.updateUser(user.id, {...loginFields(contact), password: password ?? undefined});
    await ensureAccount(context, user.id, user, userFields(contact));
    return {token: await auth.createCustomToken(user.id)};
  },
};
