import {useState} from 'react';
import {contactText} from '../../../../domain/model/contact';
import type {Invitation} from '../../../../domain/model/invitation';
import {Button, Caption, Field, Problem, Sheet, showToast, Text} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';
import {ActionRow} from '../shell/ActionRow';
import {AskingButton} from '../shell/controls';
import {WorkFields, type Work} from './WorkFields';

const NO_WORK: Work = {categoryIds: [], gender: null};

export function InviteButton({
  role,
  onInvited,
}: {
  role: Invitation['role'];
  onInvited?: () => void;
}) {
  const {t} = useWords();
  const [open, setOpen] = useState(false);
  const [contact, setContact] = useState('');
  const [work, setWork] = useState(NO_WORK);
  const invite = useCall('staff', 'invite', () => {
    showToast({title: t('staff.invite.done')});
    setOpen(false);
    setContact('');
    setWork(NO_WORK);
    onInvited?.();
  });
  const footer = (
    <>
      <Problem text={!invite.refusal && invite.error} />
      <Button
        label={t('staff.invite.confirm')}
        busy={invite.busy}
        onPress={() => invite.run({role, contact, ...work})}
      />
    </>
  );

  return (
    <>
      <Button small icon="plus" label={t('staff.invite.open')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet
          title={t(`staff.invite.title.${role}`)}
          onClose={() => setOpen(false)}
          footer={footer}
        >
          <Text colour="muted">{t(`staff.invite.body.${role}`)}</Text>
          <Field
            label={t('staff.invite.contact')}
            inputMode="email"
            autoCapitalize="none"
            autoCorrect={false}
            autoComplete="off"
            value={contact}
            onChangeText={text => {
              setContact(text);
              invite.clear();
            }}
            error={invite.refusal && invite.error}
          />
          {role === 'pro' && (
            <WorkFields work={work} onChange={part => setWork({...work, ...part})} />
          )}
        </Sheet>
      )}
    </>
  );
}

export function InvitationRow({invitation: {id, contact, createdAt}}: {invitation: Invitation}) {
  const {t, when} = useWords();
  const withdraw = useCall('staff', 'withdrawInvitation');
  const who = contactText(contact.value);
  const button = (
    <AskingButton
      danger
      button={{label: t('staff.withdraw.open'), look: 'neutral'}}
      title={t('staff.withdraw.title')}
      body={t('staff.withdraw.body', {who})}
      confirm={t('staff.withdraw.confirm')}
      progress={withdraw}
      onConfirm={() => withdraw.run({invitationId: id})}
    />
  );
  return (
    <ActionRow button={button}>
      <Text kind="strong" selectable>
        {who}
      </Text>
      <Caption>{t('staff.invite.sent', {time: when.dayAndTime(createdAt)})}</Caption>
    </ActionRow>
  );
}
