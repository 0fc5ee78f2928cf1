import {StyleSheet, View, type ViewProps} from 'react-native';
import {
  confirmPin,
  ELSEWHERE,
  nameCity,
  pickPlace,
  placePin,
} from '../../../../domain/addressDraft';
import {localityText} from '../../../../domain/model/address';
import {
  Button,
  Caption,
  CheckRow,
  Chip,
  ChipGroup,
  Column,
  Notice,
  PinPicker,
  Problem,
  Section,
} from '../../../components';
import type {AddressEditor} from '../../../hooks/useAddressDraft';
import {useWords} from '../../../hooks/useWords';
import {placeText} from './AddressText';

export function AddressPin({editor}: {editor: AddressEditor}) {
  const {
    draft,
    verdict: {fault, locality, typedElsewhere},
    street,
    edit,
  } = editor;
  const {t} = useWords();
  const place = locality && [street, localityText(locality)].filter(Boolean).join(', ');
  return (
    <PinPicker
      pin={draft.pin}
      onMove={pin => edit(placePin(pin))}
      error={fault === 'outside' && t('refusals.outsideArea')}
    >
      {fault === 'missing' && <Caption align="center">{t('address.pin.hint')}</Caption>}
      {place && typedElsewhere && (
        <>
          <Notice
            tone="warning"
            text={t('address.pin.disagrees', {typed: placeText(typedElsewhere), place})}
          />
          <Button
            small
            look="neutral"
            label={t('address.pin.moveTo', {place: typedElsewhere.area ?? typedElsewhere.city})}
            onPress={() => edit(pickPlace(typedElsewhere))}
          />
        </>
      )}
      {place && (
        <Column style={styles.inset}>
          <CheckRow
            title={t('address.pin.confirm')}
            detail={t(draft.approximate ? 'address.pin.approximate' : 'address.pin.exact', {place})}
            checked={!draft.approximate}
            onChange={exact => edit(confirmPin(exact))}
          />
        </Column>
      )}
    </PinPicker>
  );
}

/** A suggestion to correct or, at the edge of the area, a question that must be answered. */
export function CityChoice({
  editor: {verdict, edit},
  onLayout,
}: {editor: AddressEditor} & Pick<ViewProps, 'onLayout'>) {
  const {fault, locality, atEdge, cities} = verdict;
  const {t} = useWords();
  if (!atEdge && cities.length < 2) return null;
  const title = t(atEdge ? 'address.city.question' : 'address.city.title');
  return (
    <View onLayout={onLayout}>
      <Section title={title}>
        <Caption>{t(atEdge ? 'address.city.edge' : 'address.city.hint')}</Caption>
        <ChipGroup label={title}>
          {cities.map(city => (
            <Chip
              key={city}
              label={city}
              selected={city === locality?.city}
              onPress={() => city !== locality?.city && edit(nameCity(city))}
            />
          ))}
          {atEdge && (
            <Chip
              label={t('address.city.elsewhere')}
              selected={fault === 'elsewhere'}
              onPress={() => edit(nameCity(ELSEWHERE))}
            />
          )}
        </ChipGroup>
        <Problem text={fault === 'elsewhere' && t('refusals.outsideArea')} />
      </Section>
    </View>
  );
}

const styles = StyleSheet.create({inset: {paddingHorizontal: 6}});
