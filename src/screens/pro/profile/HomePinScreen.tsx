import {useState} from 'react';
import type {Point} from '../../../../domain/model/address';
import {Loaded, SaveButton, Screen, showToast, Text} from '../../../components';
import {PinPicker} from '../../../components/map/PinPicker';
import {mapLoading} from '../../../hooks/useLive';
import {useOwnProvider, useSaveSettings} from '../../../hooks/usePro';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';

/** A pro may live outside the service area, so any pin will do. */
export function HomePinScreen({navigation}: RouteProps<'MyHomePin'>) {
  const {t} = useWords();
  const home = mapLoading(useOwnProvider(), ({homeLat: lat, homeLng: lng}) =>
    lat === null || lng === null ? null : {lat, lng},
  );
  const [moved, setMoved] = useState<Point>();
  const [tried, setTried] = useState(false);
  const pin = moved ?? home.data ?? null;
  const save = useSaveSettings(() => {
    showToast({title: t('common.saved')});
    if (navigation.isFocused()) navigation.goBack();
  });
  const submit = () => (pin ? save.run({homeLat: pin.lat, homeLng: pin.lng}) : setTried(true));
  return (
    <Screen
      title={t('pro.home.title')}
      offlineText={t('pro.offline.saved')}
      footer={<SaveButton progress={save} onPress={submit} />}
    >
      <Text>{t('pro.home.body')}</Text>
      <Loaded from={home}>
        {() => (
          <PinPicker pin={pin} onMove={setMoved} error={tried && !pin && t('pro.home.missing')} />
        )}
      </Loaded>
    </Screen>
  );
}
