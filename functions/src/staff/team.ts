import type {Input} from '../../../domain/api';
import {readContact} from '../../../domain/contact';
import {refuse} from '../../../domain/refusal';
import {endStaffAccount} from '../accounts/close';
import {canReach} from '../accounts/deliver';
import * as invitations from '../accounts/invitations';
import type {UserContext} from '../core/context';
import {logged} from './logged';
import {knownCategories} from './pros';

export const invite = (context: UserContext, wish: Input<'staff', 'invite'>) =>
  logged(context, 'invite', async unit => {
    const contact = readContact(wish.contact);
    // It could be neither delivered nor proved with a code.
    if (!canReach(context.ports, contact.kind)) refuse('notSetUp');
    const {id, role} = await invitations.invite(context, unit, {
      ...wish,
      contact,
      categoryIds: await knownCategories(unit, wish.categoryIds ?? []),
    });
    return {invitationId: id, role};
  });

export const withdrawInvitation = (
  context: UserContext,
  {invitationId}: Input<'staff', 'withdrawInvitation'>,
) =>
  logged(context, 'withdrawInvitation', async unit => {
    const {role} = await invitations.withdrawInvitation(unit, invitationId);
    return {invitationId, role};
  });

export const removeStaff = (context: UserContext, {userId}: Input<'staff', 'removeStaff'>) =>
  logged(context, 'removeStaff', async unit => {
    await endStaffAccount(context, unit, userId);
    return {userId};
  });
