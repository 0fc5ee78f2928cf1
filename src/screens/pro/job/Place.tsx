import {addressText, localityText, type Address} from '../../../../domain/model/address';
import type {Booking} from '../../../../domain/model/booking';
import {
  Button,
  Caption,
  Card,
  Column,
  joined,
  Loaded,
  Notice,
  PlaceMap,
  showToast,
  Text,
} from '../../../components';
import {useJobVisit} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import {platform} from '../../../platform/current';
import {ContactButtons} from '../../common/chat/ContactButtons';

function Directions({job, address}: {job: Booking; address: Address}) {
  const {t} = useWords();
  const {lat, lng, approximate, notes} = address;
  const navigate = () =>
    platform()
      .openDirections(approximate ? addressText(address) : {lat, lng})
      .catch(() =>
        showToast({title: t('pro.place.noMaps'), tone: 'warning', icon: 'map-marker-off-outline'}),
      );
  return (
    <>
      {job.open && <PlaceMap pin={address} height={120} />}
      <Column>
        <Text kind="strong" selectable>
          {addressText(address)}
        </Text>
        <Caption>{joined(job.customerName, notes)}</Caption>
      </Column>
      {job.open && (
        <>
          <Notice
            tone="warning"
            icon="map-marker-question-outline"
            text={approximate && t('pro.place.approximate')}
          />
          <Button
            small
            look="tonal"
            icon="navigation-variant-outline"
            label={t('pro.place.navigate')}
            onPress={navigate}
          />
        </>
      )}
    </>
  );
}

/** Where the job is, and the ways to reach its door and its customer. */
export function Place({job}: {job: Booking}) {
  const {t} = useWords();
  return (
    <Loaded from={useJobVisit(job)} rows={1}>
      {visit => (
        <Card gap={10}>
          {visit ? (
            <Directions job={job} address={visit.address} />
          ) : (
            <Column>
              <Text kind="strong">{localityText(job.locality)}</Text>
              <Caption>{t('pro.place.closed')}</Caption>
            </Column>
          )}
          <ContactButtons booking={job} />
        </Card>
      )}
    </Loaded>
  );
}
