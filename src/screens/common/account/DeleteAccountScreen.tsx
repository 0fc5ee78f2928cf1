import {useState} from 'react';
import {
  Bullets,
  Button,
  Card,
  ConfirmSheet,
  Notice,
  Screen,
  Section,
  showToast,
} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import {signOut} from '../../../store/session';

const GOES = {
  customer: ['profile', 'places', 'chats', 'rewards'],
  pro: ['profile', 'work', 'chats'],
  staff: ['profile'],
} as const;

const STAYS = {customer: ['books', 'stars', 'trace'], pro: ['books'], staff: ['log']} as const;

export default function DeleteAccountScreen() {
  const {t} = useWords();
  const {role, name} = useUser();
  const [asking, setAsking] = useState(false);
  const deletion = useCall('accounts', 'deleteAccount', () => {
    showToast({title: t('account.delete.done')});
    return signOut();
  });
  function close() {
    setAsking(false);
    deletion.clear();
  }

  return (
    <Screen
      title={t('account.delete.title')}
      footer={
        <Button look="danger" label={t('account.delete.start')} onPress={() => setAsking(true)} />
      }
    >
      <Section title={t('account.delete.goesTitle')}>
        <Card>
          <Bullets
            icon="close"
            colour="danger"
            lines={GOES[role].map(key => t(`account.delete.goes.${key}`))}
          />
        </Card>
      </Section>
      <Section title={t('account.delete.staysTitle')}>
        <Card>
          <Bullets
            icon="archive-outline"
            colour="muted"
            lines={STAYS[role].map(key => t(`account.delete.stays.${key}`))}
          />
        </Card>
      </Section>
      <Notice text={t(`account.delete.first.${role}`)} />
      {asking && (
        <ConfirmSheet
          danger
          title={t('account.delete.ask')}
          body={t('account.delete.body', {name})}
          confirm={t('account.delete.confirm')}
          dismiss={t('account.delete.keep')}
          progress={deletion}
          onConfirm={() => deletion.run({})}
          onClose={close}
        />
      )}
    </Screen>
  );
}
