import type {accountActions} from '../../../domain/api/accounts';
import type {Handlers} from '../core/context';
import {transact} from '../core/store';
import {closeAccount} from './close';
import {ensureAccount} from './create';
import {saveProProfile} from './proProfile';
import {codeHandlers} from './signIn';

export const accountHandlers: Handlers<typeof accountActions> = {
  hello: async ({ports}) => ({sms: !!ports.sms, mail: !!ports.mail, payments: !!ports.payments}),
  ...codeHandlers,
  async enter(context, {language}) {
    const {role} = await ensureAccount(context, context.session.uid, {role: 'customer', language});
    return {role};
  },
  saveProProfile,
  deleteAccount: context => transact(context, unit => closeAccount(context, unit, context.user.id)),
};
