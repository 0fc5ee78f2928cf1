import {useState} from 'react';
import {MAX_CANDIDATES, type Candidate} from '../../../../domain/api/dispatch';
import {phaseOf} from '../../../../domain/lifecycle/phase';
import {isPreference} from '../../../../domain/matching';
import type {Booking} from '../../../../domain/model/booking';
import {
  Badge,
  Column,
  joined,
  Loaded,
  Notice,
  ProAvatar,
  RatingLine,
  Row,
  ShowMore,
  showToast,
  Text,
} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useFreshAnswer} from '../../../hooks/useConsole';
import {useWords} from '../../../hooks/useWords';
import {ActionRow} from '../shell/ActionRow';
import {AskingButton} from '../shell/controls';
import {Part} from '../shell/Pane';

/** Of those who can take it, and again of those who can't. */
const FIRST_SHOWN = 4;
/** Many of the best are busy, so more are read than are shown. */
const READ_PER_SHOWN = 10;

const paysAgain = (booking: Booking) => phaseOf(booking) === 'unmatched' && booking.total > 0;

function Obstacles({pro: {obstacles, healthCheckExpiresAt}}: {pro: Candidate}) {
  const {t, when} = useWords();
  return (
    obstacles.length > 0 && (
      <Row wrap gap={4}>
        {obstacles.map(obstacle => (
          <Badge
            key={obstacle}
            tone={isPreference(obstacle) ? 'warning' : 'danger'}
            label={
              obstacle === 'healthLapsed' && healthCheckExpiresAt
                ? t('staff.assign.healthUntil', {date: when.date(healthCheckExpiresAt)})
                : t(`staff.obstacles.${obstacle}`)
            }
          />
        ))}
      </Row>
    )
  );
}

function CandidateRow({booking, pro, best}: {booking: Booking; pro: Candidate; best: boolean}) {
  const {t} = useWords();
  const {id: providerId, name, distanceKm, jobsThatDay} = pro;
  const assign = useCall('staff', 'assign', () =>
    showToast({title: t('staff.assign.done', {name})}),
  );
  const facts = joined(
    distanceKm !== null && t('staff.km', {km: distanceKm.toFixed(1)}),
    jobsThatDay > 0
      ? t('staff.assign.otherJobs', {count: jobsThatDay})
      : pro.obstacles.length === 0 && t('staff.assign.noOtherJobs'),
  );
  const money = t(paysAgain(booking) ? 'staff.assign.payAgain' : 'staff.assign.noCharge');

  const button = pro.assignable && (
    <AskingButton
      button={{
        label: t('staff.assign.open'),
        'aria-label': `${t('staff.assign.open')}: ${name}`,
        look: best ? 'primary' : 'tonal',
      }}
      title={t('staff.assign.title', {name})}
      body={
        booking.providerId
          ? `${t('staff.assign.replaces', {name: booking.providerName})} ${money}`
          : money
      }
      confirm={t('staff.assign.confirm', {name})}
      progress={assign}
      onConfirm={() => assign.run({bookingId: booking.id, providerId})}
    >
      <Notice tone="warning" text={pro.obstacles.length > 0 && t('staff.assign.overrides')} />
      <Obstacles pro={pro} />
    </AskingButton>
  );

  return (
    <ActionRow picture={<ProAvatar id={providerId} name={name} size={44} />} button={button}>
      <Text kind="strong">{joined(name, pro.businessName)}</Text>
      <RatingLine pro={pro} more={facts} />
      <Obstacles pro={pro} />
    </ActionRow>
  );
}

export function Candidates({booking}: {booking: Booking}) {
  const {t} = useWords();
  const [count, setCount] = useState(FIRST_SHOWN);
  const limit = Math.min(count * READ_PER_SHOWN, MAX_CANDIDATES);
  const candidates = useFreshAnswer('candidates', {bookingId: booking.id, limit}, booking);
  const all = candidates.data ?? [];
  const able = all.filter(({assignable}) => assignable);
  const shown = [...able.slice(0, count), ...all.slice(able.length, able.length + count)];

  return (
    <Part title={t('staff.assign.list')}>
      <Loaded from={candidates} rows={2}>
        {() => (
          <Column gap={14}>
            <Notice tone="warning" text={able.length === 0 && t('staff.assign.nobody')} />
            {shown.map((pro, index) => (
              <CandidateRow key={pro.id} booking={booking} pro={pro} best={index === 0} />
            ))}
            {shown.length < all.length && <ShowMore onPress={() => setCount(count * 2)} />}
            <Notice
              text={booking.askedFor && t('staff.assign.askedFor', {name: booking.askedFor.name})}
            />
            <Notice text={able.length > 0 && paysAgain(booking) && t('staff.assign.payAgain')} />
          </Column>
        )}
      </Loaded>
    </Part>
  );
}
