import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {localityText, type Address} from '../../../../domain/model/address';
import {
  Button,
  Caption,
  Card,
  Chip,
  ChipGroup,
  Column,
  Drawing,
  joined,
  Link,
  Loaded,
  PlaceMap,
  RadioRow,
  Row,
  Text,
} from '../../../components';
import {useAddresses} from '../../../hooks/useAddresses';
import {useWords} from '../../../hooks/useWords';
import {addressIcon} from '../address/addressIcon';

interface Props {
  chosen: Address | null | undefined;
  onChoose: (id: string) => void;
}

/** Saved addresses as chips, over the chosen one's map. */
export const AddressChoice = memo(function AddressChoice({chosen, onChoose}: Props) {
  const {t} = useWords();
  const navigation = useNavigation();
  const add = () => navigation.navigate('Address');
  return (
    <Loaded from={useAddresses()} rows={1}>
      {addresses =>
        chosen ? (
          <>
            <ChipGroup label={t('booking.address.title')}>
              {addresses.map(({id, label}) => (
                <Chip
                  key={id}
                  icon={addressIcon(label)}
                  label={label}
                  selected={id === chosen.id}
                  onPress={() => onChoose(id)}
                />
              ))}
              <Chip icon="plus" label={t('booking.address.new')} onPress={add} />
            </ChipGroup>
            <Card gap={10} style={styles.mapCard}>
              <PlaceMap pin={chosen} height={124} />
              <Row style={styles.underMap}>
                <Column grow>
                  <Text kind="strong">{chosen.text}</Text>
                  <Caption>{joined(localityText(chosen), chosen.notes)}</Caption>
                </Column>
                <Link
                  label={t('common.edit')}
                  onPress={() => navigation.navigate('Address', {addressId: chosen.id})}
                />
              </Row>
            </Card>
          </>
        ) : (
          <Card>
            <Row>
              <Drawing name="map" size={56} />
              <Column grow>
                <Text kind="strong">{t('booking.address.title')}</Text>
                <Caption>{t('booking.address.first')}</Caption>
              </Column>
            </Row>
            <Button small look="tonal" icon="plus" label={t('booking.address.add')} onPress={add} />
          </Card>
        )
      }
    </Loaded>
  );
});

/** Saved addresses as a list, for a sheet. */
export function AddressList({chosen, onChoose}: Props) {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    <>
      <Column role="radiogroup" aria-label={t('booking.address.title')}>
        {useAddresses().data?.map(address => (
          <RadioRow
            key={address.id}
            icon={addressIcon(address.label)}
            title={address.label}
            detail={`${address.text} · ${localityText(address)}`}
            checked={address.id === chosen?.id}
            onChange={() => onChoose(address.id)}
          />
        ))}
      </Column>
      <Button
        look="tonal"
        icon="plus"
        label={t('booking.address.new')}
        onPress={() => navigation.navigate('Address')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  mapCard: {padding: 9},
  underMap: {paddingHorizontal: 6, paddingBottom: 4},
});
