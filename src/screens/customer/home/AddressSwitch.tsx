import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {localityText} from '../../../../domain/model/address';
import {Caption, Icon, Sheet, Touchable} from '../../../components';
import {chooseAddress, useChosenAddress} from '../../../hooks/useAddresses';
import {useWords} from '../../../hooks/useWords';
import {AddressList} from '../order/AddressChoice';

/** Where the next booking is for, over the greeting. */
export function AddressSwitch() {
  const {t} = useWords();
  const address = useChosenAddress().data;
  const [open, setOpen] = useState(false);
  function choose(id: string) {
    chooseAddress(id);
    setOpen(false);
  }
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.line}>
        <Icon name="map-marker" size={16} colour="primary" />
        <Caption numberOfLines={1}>
          {address ? `${address.label} · ${localityText(address)}` : 'Metro Manila'}
        </Caption>
        <Icon name="chevron-down" size={16} />
      </Touchable>
      {open && (
        <Sheet title={t('booking.address.title')} onClose={() => setOpen(false)}>
          <AddressList chosen={address} onChoose={choose} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  line: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    minHeight: 44,
    marginVertical: -13,
  },
});
