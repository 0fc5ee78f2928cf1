import {joined} from '../../../components';
import {useArrivals} from '../../../hooks/useArrivals';
import {useOpenCases} from '../../../hooks/useConsole';
import {useWords} from '../../../hooks/useWords';
import {platform} from '../../../platform/current';
import {useAnnounce} from '../../common/alerts/useAnnounce';
import {caseTone} from './CaseCard';

/** Tells staff of each booking that is left without a pro, whichever section they are in. */
export function useUnmatchedAlerts(): void {
  const {t, say} = useWords();
  const announce = useAnnounce();
  useArrivals(useOpenCases('unmatched').data, ({kind, bookingId, code, service}) => {
    platform().chime();
    announce({
      title: joined(t(`staff.cases.${kind}.name`), code),
      body: say(service.name),
      icon: 'alert-circle-outline',
      tone: caseTone(kind),
      destination: {name: 'Booking', params: {bookingId}},
    });
  });
}
