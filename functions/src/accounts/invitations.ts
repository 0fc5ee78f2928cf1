import type {Contact} from '../../../domain/model/contact';
import type {Invitation} from '../../../domain/model/invitation';
import {provedContacts, type User} from '../../../domain/model/user';
import {paths, top} from '../../../domain/paths';
import {refuse} from '../../../domain/refusal';
import type {Context} from '../core/context';
import {read, type Unit} from '../core/store';
import {digest} from '../core/digest';
import {deliver} from './deliver';
import {whoProved} from './logins';
import {invitationMessage} from './messages';

export const invitationPath = top<Invitation>('invitations');

/** One id for each phone or e-mail, so that the staff log needn't spell either out. */
export const invitationId = ({value}: Contact): string => digest('invitation', value);

/** Only an address that was proved by code counts: anyone can register an e-mail with a password. */
export const invitationPathsOf = (user: User) =>
  provedContacts(user).map(invitationId).map(invitationPath);

type Wish = Pick<Invitation, 'contact' | 'role'> &
  Partial<Pick<Invitation, 'categoryIds' | 'gender'>>;

/** Only a customer who has never booked can take on another role. */
async function whyRoleIsFixed({records, load}: Unit, user: User) {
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

  const [holder] = await loadQuery<User>(whoProved(db, contact));
  const obstacle = holder && (await whyRoleIsFixed(unit, holder));
  if (obstacle) refuse(obstacle);

  records.owe({kind: 'invitation', invitationId: id});
  const invitation = {id, contact, role, categoryIds, gender, createdAt: records.now};
  return records.put(invitationPath(id), invitation);
}

export async function withdrawInvitation({records, load}: Unit, id: string): Promise<Invitation> {
  await load(invitationPath(id));
  const invitation = records.get(invitationPath(id));
  records.remove(invitationPath(id));
  return invitation;
}

/** Uses up the invitation that this user can take, if there is one. */
export async function takeInvitation(unit: Unit, user: User): Promise<Invitation | null> {
  const waiting = invitationPathsOf(user);
  await unit.load(...waiting);
  const invitation = waiting.map(path => unit.records.find(path)).find(Boolean);
  if (!invitation || (await whyRoleIsFixed(unit, user))) return null;
  waiting.forEach(path => unit.records.remove(path));
  return invitation;
}

export async function tellInvitee(context: Context, work: {id: string; invitationId: string}) {
  const invitation = await read(context, invitationPath(work.invitationId));
  if (!invitation) return;
  const message = invitationMessage(invitation, context.ports.webUrl);
  await deliver(context.ports, invitation.contact, {...message, key: work.id});
}
