import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import type {Address} from '../../../../domain/model/address';
import {MAX_ADDRESSES} from '../../../../domain/policy';
import {EmptyState, Loaded, Screen} from '../../../components';
import {useAddresses} from '../../../hooks/useAddresses';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {AddressForm} from './AddressForm';

function Opened({title, addressId, saved}: {title: string; addressId?: string; saved: Address[]}) {
  const {t} = useWords();
  const navigation = useNavigation();
  // Judged once, or saving the last one allowed would replace its own form.
  const [full] = useState(saved.length >= MAX_ADDRESSES);
  const address = saved.find(({id}) => id === addressId);
  if (addressId ? address : !full)
    return <AddressForm title={title} address={address} saved={saved} />;

  const why = addressId ? 'gone' : 'full';
  return (
    <Screen title={title}>
      <EmptyState
        drawing="map"
        title={t(`address.${why}.title`)}
        body={t(`address.${why}.body`, {max: MAX_ADDRESSES})}
        action={{
          label: t('address.list.open'),
          onPress: () => navigation.dispatch(StackActions.popTo('Addresses')),
        }}
      />
    </Screen>
  );
}

export function AddressScreen({route}: RouteProps<'Address'>) {
  const {t} = useWords();
  const addresses = useAddresses();
  const addressId = route.params?.addressId;
  const title = t(addressId ? 'address.edit' : 'address.new');
  if (addresses.data)
    return <Opened key={addressId} title={title} addressId={addressId} saved={addresses.data} />;
  return (
    <Screen title={title}>
      <Loaded from={addresses}>{() => null}</Loaded>
    </Screen>
  );
}
