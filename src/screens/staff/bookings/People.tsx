import {useNavigation} from '@react-navigation/native';
import {addressText} from '../../../../domain/model/address';
import type {Booking, Visit} from '../../../../domain/model/booking';
import {paths} from '../../../../domain/paths';
import {AnswerFacts, IconButton, IconLine, Loaded, RequestPhotos} from '../../../components';
import {useRecord} from '../../../hooks/useConsole';
import {together} from '../../../hooks/useLive';
import {useWords} from '../../../hooks/useWords';
import {Part} from '../shell/Pane';
import {Person} from '../shell/Person';

export function People({booking: {customerId, providerId}}: {booking: Booking}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const both = together(useRecord(paths.user, customerId), useRecord(paths.user, providerId));
  return (
    <Part title={t('staff.people.title')}>
      <Loaded from={both} rows={1}>
        {([customer, pro]) => (
          <>
            {customer && <Person user={customer} note={t('staff.people.customer')} />}
            {pro && (
              <Person user={pro} note={t('staff.pros.one')}>
                {!pro.deletedAt && (
                  <IconButton
                    bare
                    icon="chevron-right"
                    label={t('staff.people.openPro')}
                    onPress={() => navigation.navigate('StaffPro', {providerId: pro.id})}
                  />
                )}
              </Person>
            )}
          </>
        )}
      </Loaded>
    </Part>
  );
}

export function VisitDetails({booking, visit}: {booking: Booking; visit: Visit}) {
  const {t, when} = useWords();
  const {address, notes, answers, photoIds} = visit;
  return (
    <Part title={t('staff.people.visit')}>
      <IconLine
        icon="clock-outline"
        text={`${when.dayAndTime(booking.scheduledAt)} · ${when.length(booking.service.minutes)}`}
      />
      {booking.returnBy !== null && (
        <IconLine
          icon="truck-outline"
          text={t('booking.backBy', {time: when.dayAndTime(booking.returnBy)})}
        />
      )}
      <IconLine icon="map-marker-outline" text={addressText(address)} />
      {!!address.notes && <IconLine icon="door" text={address.notes} />}
      {!!notes && <IconLine icon="comment-text-outline" text={notes} />}
      <AnswerFacts answers={answers} />
      <RequestPhotos bookingId={booking.id} photoIds={photoIds} />
    </Part>
  );
}
