import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {fitsPhase} from '../../../../domain/lifecycle/transitions';
import type {Booking} from '../../../../domain/model/booking';
import {MAX_REASON_LENGTH} from '../../../../domain/policy';
import {Button, Chip, ChipGroup, MessageSheet, showToast} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useWords} from '../../../hooks/useWords';

const USUAL_REASONS = ['unwell', 'emergency', 'weather', 'transport'] as const;

export function Withdraw({job}: {job: Booking}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const [open, setOpen] = useState(false);
  const [text, setText] = useState('');
  const withdraw = useCall('bookings', 'withdraw', () => {
    showToast({title: t('pro.withdraw.done')});
    navigation.navigate('ProTabs', {screen: 'Jobs'}, {pop: true});
  });
  if (!fitsPhase(job, 'withdraw')) return null;
  return (
    <>
      <Button
        small
        grow
        look="neutral"
        icon="exit-run"
        label={t('pro.withdraw.open')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MessageSheet
          danger
          title={t('pro.withdraw.title')}
          body={t('pro.withdraw.body')}
          label={t('pro.withdraw.reason')}
          confirm={t('pro.withdraw.confirm')}
          dismiss={t('pro.withdraw.keep')}
          limit={MAX_REASON_LENGTH}
          text={text}
          onChangeText={setText}
          progress={withdraw}
          onSend={reason => withdraw.run({bookingId: job.id, reason})}
          onClose={() => setOpen(false)}
        >
          <ChipGroup columns={2} label={t('pro.withdraw.usual')}>
            {USUAL_REASONS.map(name => t(`pro.withdraw.reasons.${name}`)).map(reason => (
              <Chip
                key={reason}
                grow
                label={reason}
                selected={text === reason}
                onPress={() => setText(reason)}
              />
            ))}
          </ChipGroup>
        </MessageSheet>
      )}
    </>
  );
}
