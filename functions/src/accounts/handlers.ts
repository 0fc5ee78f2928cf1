import type {accountActions} from '../../../domain/api/accounts';
import type {Handlers} from '../core/context';
import {ensureAccount} from './create';
import {saveProProfile} from './proProfile';

export const accountHandlers: Handlers<typeof accountActions> = {
  hello: async ({ports}) => ({sms: !!ports.sms, mail: !!ports.mail, payments: !!ports.payments}),
  async enter(context, {language}) {
    const {role} = await ensureAccount(context, context.session.uid, {role: 'customer', language});
    return {role};
  },
  saveProProfile,
};
