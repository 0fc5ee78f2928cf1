import type {Contact, ContactKind} from '../../../domain/model/contact';
import type {Ports} from '../core/ports';
import {composeMail, type Letter} from '../mail/compose';

export const canReach = ({sms, mail}: Ports, kind: ContactKind): boolean =>
  !!(kind === 'phone' ? sms : mail);

/** Sends `sms` to a phone, or the letter to an e-mail address. */
export async function deliver(
  ports: Ports,
  {kind, value: to}: Contact,
  {sms, ...letter}: Omit<Letter, 'to'> & {sms: string},
): Promise<void> {
  if (kind === 'phone') await ports.sms?.send({key: letter.key, to, text: sms});
  else await ports.mail?.send(composeMail({...letter, to}));
}
