import {useEffect, useEffectEvent, useState, type ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import type {Point} from '../../../domain/model/address';
import {useWords} from '../../hooks/useWords';
import {platform} from '../../platform/current';
import {Button} from '../Button';
import {Card} from '../Card';
import {Notice, Problem} from '../Notice';
import {PlaceMap} from './PlaceMap';

interface Props {
  pin: Point | null;
  onMove: (pin: Point) => void;
  /** What is wrong with the pin. */
  error?: string | null | false;
  /** At the foot of the card. */
  children?: ReactNode;
}

/** A card with a map to put a pin on, by hand or with "Use my location". */
export function PinPicker({pin, onMove, error, children}: Props) {
  const {t} = useWords();
  const {openSettings} = platform();
  const [gps, setGps] = useState<'idle' | 'asking' | 'refused' | 'unavailable'>('idle');

  function move(to: Point) {
    setGps('idle');
    onMove(to);
  }

  // A fix can take seconds. It must not undo what was typed, or a pin placed by hand, meanwhile.
  const onFix = useEffectEvent(move);
  useEffect(() => {
    if (gps !== 'asking') return;
    let wanted = true;
    void platform()
      .locate()
      .then(fix => wanted && (typeof fix === 'string' ? setGps(fix) : onFix(fix)));
    return () => {
      wanted = false;
    };
  }, [gps]);

  return (
    <Card gap={8} style={styles.card}>
      <PlaceMap pin={pin} height={310} onMove={move} />
      <Problem text={error} />
      <Button
        small
        look="tonal"
        icon="crosshairs-gps"
        label={t('address.map.locate')}
        busy={gps === 'asking'}
        onPress={() => setGps('asking')}
      />
      <Notice
        tone="warning"
        text={(gps === 'refused' || gps === 'unavailable') && t(`address.map.${gps}`)}
      />
      {gps === 'refused' && openSettings && (
        <Button small look="plain" label={t('common.openSettings')} onPress={openSettings} />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({card: {padding: 9}});
