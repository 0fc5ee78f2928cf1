import {useState} from 'react';
import {ConfirmSheet, ListRow, Notice} from '../../../components';
import {useUnsentCount} from '../../../hooks/useOutbox';
import {useWords} from '../../../hooks/useWords';
import {signOut} from '../../../store/session';

export function SignOutRow() {
  const {t} = useWords();
  const [asking, setAsking] = useState(false);
  const unsent = useUnsentCount();
  return (
    <>
      <ListRow
        icon="logout"
        tone="muted"
        title={t('account.signOut.title')}
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={t('account.signOut.ask')}
          body={t('account.signOut.body')}
          confirm={t('account.signOut.title')}
          onConfirm={signOut}
          danger={unsent > 0}
          onClose={() => setAsking(false)}
        >
          <Notice
            tone="warning"
            text={unsent > 0 && t('account.signOut.unsent', {count: unsent})}
          />
        </ConfirmSheet>
      )}
    </>
  );
}
