import {useNavigation, usePreventRemove, type NavigationAction} from '@react-navigation/native';
import {useState} from 'react';
import {useWords} from '../hooks/useWords';
import {ConfirmSheet} from './Confirm';

/** Asks before its screen is left with changes that nothing has kept. */
export function LeaveGuard({unsaved}: {unsaved: boolean}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(unsaved, ({data}) => setLeaving(data.action));
  return (
    leaving && (
      <ConfirmSheet
        danger
        title={t('common.unsaved.title')}
        body={t('common.unsaved.body')}
        confirm={t('common.unsaved.confirm')}
        onConfirm={() => navigation.dispatch(leaving)}
        onClose={() => setLeaving(null)}
      />
    )
  );
}
