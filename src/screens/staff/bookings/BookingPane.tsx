import {useState} from 'react';
import {can, fitsPhase, whyNot} from '../../../../domain/lifecycle/transitions';
import {localityText} from '../../../../domain/model/address';
import type {Booking} from '../../../../domain/model/booking';
import type {CaseKind} from '../../../../domain/model/caseKinds';
import {formatPesos} from '../../../../domain/money';
import {paths} from '../../../../domain/paths';
import {awaitsFinalPrice} from '../../../../domain/pricing';
import {ArtTile, Button, joined, Loaded, Notice, PhaseBadge, Row} from '../../../components';
import {useBookingFile, useRecord} from '../../../hooks/useConsole';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {CaseCard} from '../attention/CaseCard';
import {Pane, Part, useDesk, WhenFound} from '../shell/Pane';
import {Candidates} from './Candidates';
import {History} from './History';
import {Money, RetryButton} from './Money';
import {People, VisitDetails} from './People';
import {EndButton} from './Settlement';

const RETRIED: CaseKind[] = ['refundStuck', 'captureStuck', 'paymentStuck'];

function BookingFile({booking}: {booking: Booking}) {
  const {t, say, when} = useWords();
  const now = useNow();
  const desk = useDesk();
  const {service, code, scheduledAt, locality, providerId} = booking;
  const [replacing, setReplacing] = useState<string | null>(null);
  const assignable = can(booking, 'assign', now);
  const cancel = can(booking, 'cancelBooking', now) && (
    <EndButton booking={booking} ending="cancelBooking" />
  );
  const notYet = fitsPhase(booking, 'completeBooking') && whyNot(booking, 'completeBooking', now);

  return (
    <Pane
      picture={<ArtTile art={service.art} size={56} />}
      title={joined(say(service.name), !awaitsFinalPrice(booking) && formatPesos(booking.total))}
      subtitle={joined(code, when.dayAndTime(scheduledAt, now), localityText(locality))}
      aside={desk && cancel}
    >
      <Loaded from={useBookingFile(booking.id)}>
        {([cases, offers, payments, visit, withdrawals]) => (
          <>
            {cases
              .filter(({open}) => open)
              .sort((a, b) => a.urgency - b.urgency)
              .map(matter => (
                <CaseCard key={matter.id} matter={matter} now={now}>
                  {RETRIED.includes(matter.kind) && <RetryButton bookingId={booking.id} />}
                </CaseCard>
              ))}
            <Part title={t('staff.history.title')} aside={<PhaseBadge booking={booking} />}>
              <History
                booking={booking}
                offers={offers}
                withdrawals={withdrawals}
                payments={payments}
                now={now}
              />
              {booking.open && (!desk || providerId !== null) && (
                <Row wrap gap={8}>
                  {assignable && providerId !== null && (
                    <Button
                      small
                      look="tonal"
                      icon="account-switch-outline"
                      label={t('staff.assign.reassign')}
                      aria-expanded={replacing === providerId}
                      onPress={() => setReplacing(replacing === providerId ? null : providerId)}
                    />
                  )}
                  {can(booking, 'completeBooking', now) && (
                    <EndButton booking={booking} ending="completeBooking" />
                  )}
                  {!desk && cancel}
                </Row>
              )}
              <Notice
                bare
                text={notYet && t('staff.completeBooking.notYet', {why: t(`refusals.${notYet}`)})}
              />
            </Part>
            {assignable && (providerId === null || replacing === providerId) && (
              <Candidates booking={booking} />
            )}
            <People booking={booking} />
            <Money booking={booking} payments={payments} now={now} />
            {visit && <VisitDetails booking={booking} visit={visit} />}
            {cases.some(({answer}) => answer) && (
              <Part title={t('staff.attention.settled')}>
                {cases
                  .filter(({answer}) => answer)
                  .map(matter => (
                    <CaseCard key={matter.id} matter={matter} now={now} />
                  ))}
              </Part>
            )}
          </>
        )}
      </Loaded>
    </Pane>
  );
}

export function BookingPane({route}: {route: {params: {bookingId: string}}}) {
  const {t} = useWords();
  return (
    <WhenFound
      from={useRecord(paths.booking, route.params.bookingId)}
      title={t('staff.bookings.one')}
    >
      {booking => <BookingFile booking={booking} />}
    </WhenFound>
  );
}
