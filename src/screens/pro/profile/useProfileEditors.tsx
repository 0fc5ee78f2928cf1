import {useNavigation} from '@react-navigation/native';
import {lazy, Suspense, useState} from 'react';
import type {Provider} from '../../../../domain/model/provider';
import {CardSheet} from './CardSheet';

// It brings the phone numbering plans with it.
const PayoutAccountSheet = lazy(() => import('./PayoutAccountSheet'));

export interface EditorProps {
  pro: Provider;
  open: boolean;
  onClose: () => void;
}

/** The ways to change a profile. Once opened, a sheet stays rendered, so that what was typed stays. */
export function useProfileEditors(pro: Provider) {
  const navigation = useNavigation();
  const [card, setCard] = useState<boolean>();
  const [payout, setPayout] = useState<boolean>();
  return {
    edit: {
      photo: () => setCard(true),
      payout: () => setPayout(true),
      home: () => navigation.navigate('MyHomePin'),
    },
    editors: (
      <Suspense>
        {card !== undefined && <CardSheet pro={pro} open={card} onClose={() => setCard(false)} />}
        {payout !== undefined && (
          <PayoutAccountSheet pro={pro} open={payout} onClose={() => setPayout(false)} />
        )}
      </Suspense>
    ),
  };
}
