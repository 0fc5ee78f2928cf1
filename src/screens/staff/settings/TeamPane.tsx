import type {User} from '../../../../domain/model/user';
import {Column, Loaded, Notice, ShowMore, showToast} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {nameOfUser, useInvitations, useStaff} from '../../../hooks/useConsole';
import {together} from '../../../hooks/useLive';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import {InvitationRow, InviteButton} from '../pros/Invitations';
import {AskingButton} from '../shell/controls';
import {Pane, Part} from '../shell/Pane';
import {Person} from '../shell/Person';

function Member({user, removable}: {user: User; removable: boolean}) {
  const words = useWords();
  const {t} = words;
  const name = nameOfUser(words, user);
  const self = useUser().id === user.id;
  const remove = useCall('staff', 'removeStaff', () =>
    showToast({title: t('staff.team.removed', {name})}),
  );
  return (
    <Person user={user} note={self && t('staff.team.you')}>
      {removable && (
        <AskingButton
          danger
          button={{
            label: t('common.remove'),
            'aria-label': `${t('common.remove')}: ${name}`,
            look: 'neutral',
          }}
          title={t('staff.team.removeTitle', {name})}
          body={t(self ? 'staff.team.removeSelf' : 'staff.team.removeBody')}
          confirm={t('staff.team.removeConfirm')}
          progress={remove}
          onConfirm={() => remove.run({userId: user.id})}
        />
      )}
    </Person>
  );
}

export function TeamPane() {
  const {t} = useWords();
  const staff = useStaff();
  const invited = useInvitations('staff');
  return (
    <Pane title={t('staff.settings.Team.title')} aside={<InviteButton role="staff" />}>
      <Loaded from={together(staff, invited)}>
        {([members, invitations]) => (
          <>
            <Part title={t('staff.team.members')}>
              <Column gap={14}>
                {members.map(user => (
                  <Member key={user.id} user={user} removable={members.length > 1} />
                ))}
                <Notice bare text={members.length === 1 && t('refusals.lastStaff')} />
              </Column>
              <ShowMore onPress={staff.loadMore} />
            </Part>
            {invitations.length > 0 && (
              <Part title={t('staff.pros.standing.invited')}>
                {invitations.map(invitation => (
                  <InvitationRow key={invitation.id} invitation={invitation} />
                ))}
                <ShowMore onPress={invited.loadMore} />
              </Part>
            )}
          </>
        )}
      </Loaded>
    </Pane>
  );
}
