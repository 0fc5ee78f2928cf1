import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {MAX_REFERENCE_LENGTH} from '../../../../domain/api/staff';
import {weekHasEnded} from '../../../../domain/console/payouts';
import {payoutId, type Payout} from '../../../../domain/model/earnings';
import {formatPesos} from '../../../../domain/money';
import {paths} from '../../../../domain/paths';
import {addDays, type Day} from '../../../../domain/time';
import {
  ArtTile,
  Badge,
  Column,
  Divider,
  Fact,
  joined,
  ListRow,
  Loaded,
  Notice,
  ProAvatar,
  showToast,
  Text,
} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useNames, useRecord} from '../../../hooks/useConsole';
import {useNow} from '../../../hooks/useNow';
import {useWords, type Words} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {AskingButton} from '../shell/controls';
import {Pane, Part, WhenFound} from '../shell/Pane';
import {AccountFacts} from './AccountFacts';

interface Props {
  payout: Payout;
  now: number;
}

export const weekText = ({t, when}: Words, week: Day): string =>
  t('common.span', {from: when.date(week), to: when.dateWithYear(addDays(week, 6))});

export function PayoutBadge({payout, now}: Props) {
  const {t} = useWords();
  if (payout.paidAt) return <Badge tone="success" label={t('staff.payouts.paid')} />;
  return weekHasEnded(payout.week, now) ? (
    <Badge tone="warning" label={t('staff.payouts.toPay')} />
  ) : (
    <Badge tone="muted" label={t('staff.payouts.running')} />
  );
}

function Payment({payout, now}: Props) {
  const {t, when} = useWords();
  const {providerId, week, paidAt, reference} = payout;
  // Held while the sheet is open, so that a late change is refused and never slips through unseen.
  const [total, setTotal] = useState(payout.total);
  const mark = useCall('staff', 'markWeekPaid', () => showToast({title: t('staff.markPaid.done')}));

  if (paidAt)
    return (
      <Notice
        tone="success"
        icon="check-circle-outline"
        text={t('staff.payouts.paidOn', {time: when.dayAndTime(paidAt), reference})}
      />
    );
  if (!weekHasEnded(week, now)) return <Notice text={t('refusals.weekNotOver')} />;
  return (
    <AskingButton
      button={{small: false, label: t('staff.markPaid.open', {total: payout.total})}}
      title={t('staff.markPaid.title', {total})}
      body={t(total < 0 ? 'staff.markPaid.negative' : 'staff.markPaid.body')}
      confirm={t('staff.markPaid.confirm')}
      words={{label: t('staff.markPaid.reference'), limit: MAX_REFERENCE_LENGTH}}
      progress={mark}
      onOpen={() => setTotal(payout.total)}
      onConfirm={text => mark.run({providerId, week, total, reference: text})}
    />
  );
}

function PayoutFile({payout}: {payout: Payout}) {
  const words = useWords();
  const {t, say, when} = words;
  const navigation = useNavigation();
  const now = useNow();
  const {providerId, week, earnings, total} = payout;
  const name = useNames([providerId])(providerId);

  return (
    <Pane
      picture={<ProAvatar id={providerId} name={name} size={56} />}
      title={name}
      subtitle={weekText(words, week)}
      footer={<Payment payout={payout} now={now} />}
    >
      <Loaded from={useRecord(paths.provider, providerId)} rows={1}>
        {pro => pro && <AccountFacts account={pro.payoutAccount} />}
      </Loaded>
      <Part title={t('staff.payouts.earnings')} aside={<PayoutBadge payout={payout} now={now} />}>
        <Column>
          {earnings.map(({bookingId, code, art, name: job, at, amount, reason}, index) => (
            <ListRow
              key={index}
              leading={<ArtTile art={art} size={40} />}
              title={say(job)}
              detail={joined(code, when.dayAndTime(at), reason)}
              trailing={<Text kind="label">{formatPesos(amount)}</Text>}
              onPress={() => navigation.navigate('Booking', {bookingId})}
            />
          ))}
        </Column>
        <Divider />
        <Fact kind="total" label={t('booking.total')} value={formatPesos(total)} />
      </Part>
    </Pane>
  );
}

export function PayoutPane({route: {params}}: RouteProps<'StaffPayout'>) {
  const {t} = useWords();
  return (
    <WhenFound
      from={useRecord(paths.payout, payoutId(params.providerId, params.week))}
      title={t('staff.sections.Payouts')}
    >
      {payout => <PayoutFile payout={payout} />}
    </WhenFound>
  );
}
