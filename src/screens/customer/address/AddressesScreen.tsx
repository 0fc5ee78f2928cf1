import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {addressText, localityText, type Address} from '../../../../domain/model/address';
import {MAX_ADDRESSES} from '../../../../domain/policy';
import {
  Badge,
  Button,
  Caption,
  Card,
  Column,
  ConfirmSheet,
  EmptyState,
  IconButton,
  IconDisc,
  List,
  Notice,
  Row,
  Screen,
  Text,
} from '../../../components';
import {useRemoveAddress} from '../../../hooks/useAddressDraft';
import {useAddresses} from '../../../hooks/useAddresses';
import {useWords} from '../../../hooks/useWords';
import {addressIcon} from './addressIcon';

function AddressCard({address, onDelete}: {address: Address; onDelete: () => void}) {
  const {t} = useWords();
  const navigation = useNavigation();
  const {id, label, text, notes, approximate} = address;
  return (
    <Card gap={8}>
      <Row gap={0}>
        <Row grow>
          <IconDisc name={addressIcon(label)} />
          <Column grow>
            <Text kind="strong">{label}</Text>
            <Caption>{localityText(address)}</Caption>
          </Column>
        </Row>
        <IconButton
          bare
          icon="pencil-outline"
          colour="primary"
          label={t('address.list.edit', {label})}
          onPress={() => navigation.navigate('Address', {addressId: id})}
        />
        <IconButton
          bare
          icon="trash-can-outline"
          colour="muted"
          label={t('address.list.delete', {label})}
          onPress={onDelete}
        />
      </Row>
      <Column>
        <Text>{text}</Text>
        {!!notes && <Caption>{notes}</Caption>}
      </Column>
      {approximate && (
        <Row>
          <Badge
            tone="muted"
            icon="map-marker-question-outline"
            label={t('address.list.approximate')}
          />
        </Row>
      )}
    </Card>
  );
}

function DeleteSheet({address, onClose}: {address: Address; onClose: () => void}) {
  const {t} = useWords();
  const remove = useRemoveAddress();
  return (
    <ConfirmSheet
      danger
      title={t('address.delete.title', {label: address.label})}
      body={t('address.delete.body', {address: addressText(address)})}
      confirm={t('address.delete.confirm')}
      dismiss={t('address.delete.keep')}
      progress={remove}
      onConfirm={async () => (await remove.run(address.id)) && onClose()}
      onClose={onClose}
    />
  );
}

export function AddressesScreen() {
  const {t} = useWords();
  const navigation = useNavigation();
  const addresses = useAddresses();
  const [deleting, setDeleting] = useState<Address | null>(null);
  const count = addresses.data?.length ?? 0;
  const full = count >= MAX_ADDRESSES;
  const add = {label: t('address.list.add'), onPress: () => navigation.navigate('Address')};

  const footer = count > 0 && (
    <>
      <Notice text={full && t('address.full.body', {max: MAX_ADDRESSES})} />
      <Button icon="plus" disabled={full} {...add} />
    </>
  );

  return (
    <Screen fixed title={t('address.list.title')} footer={footer}>
      <List
        from={addresses}
        empty={
          <EmptyState
            drawing="map"
            title={t('address.list.none')}
            body={t('address.list.noneBody')}
            action={add}
          />
        }
      >
        {address => <AddressCard address={address} onDelete={() => setDeleting(address)} />}
      </List>
      {deleting && <DeleteSheet address={deleting} onClose={() => setDeleting(null)} />}
    </Screen>
  );
}
