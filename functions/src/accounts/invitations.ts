import type {Contact} from '../../../domain/model/contact';
import type {Invitation} from '../../../domain/model/invitation';
import {provedContacts, type User} from '../../../domain/model/user';
import {paths, top} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import type {Context} from '../core/context';
import {read, type Unit} from '../core/store';
import {digest} from '../core/throttle';
import {deliver} from './deliver';
import {invitationMessage} from './messages';

export const invitationPath = top<Invitation>('invitations');

/** One id for each phone or e-mail, which can go in a log since it doesn't give either away. */
export const invitationId = ({value}: Contact): string => digest('invitation', value);

type Wish = Pick<Invitation, 'contact' | 'role'> &
  Partial<Pick<Invitation, 'categoryIds' | 'gender'>>;

/** Only a customer who has never booked can take on another role. */
export async function whyRoleIsFixed({records, load}: Unit, user: User) {
  if (user.role !== 'customer') return 'alreadyJoined';
  await load(paths.customer(user.id));
  return records.get(paths.customer(user.id)).hasBooked ? 'inviteeHasBooked' : null;
}

/** Makes an invitation, unless there is one or it could never be taken, and has the invitee told. */
export async function invite({db}: Context, unit: Unit, wish: Wish): Promise<Invitation> {
  const {records, load, loadQuery} = unit;
  const {contact, role, categoryIds = [], gender = null} = wish;
  const id = invitationId(contact);
  await load(invitationPath(id));
  if (records.find(invitationPath(id))) refuse('alreadyInvited');

  const [holder] = await loadQuery<User>(
    contact.kind === 'phone'
      ? db.collection('users').where('phone', '==', contact.value).limit(1)
      : db.collection('users').where('email', '==', contact.value).limit(1),
  );
  if (holder && provedContacts(holder).some(({kind}) => kind === contact.kind)) {
    const obstacle = await whyRoleIsFixed(unit, holder);
    if (obstacle) refuse(obstacle);
  }
  const invitation = {id, contact, role, categoryIds, gender, createdAt: records.now};
  return records.put(invitationPath(id), invitation);
}

export async function withdrawInvitation({records, load}: Unit, id: string): Promise<Invitation> {
  await load(invitationPath(id));
  const invitation = records.get(invitationPath(id));
  records.remove(invitationPath(id));
  return invitation;
}

export async function tellInvitee(context: Context, work: {id: string; invitationId: string}) {
  const invitation = await read(context, invitationPath(work.invitationId));
  if (!invitation) return;
  const message = invitationMessage(invitation, context.ports.webUrl);
  await deliver(context.ports, invitation.contact, {...message, key: work.id});
}
