import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {Image, StatusBar, View, type ImageStyle} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {PHOTO_LIMITS, type PhotoLimits} from '../../domain/model/basics';
import {useRequestPhoto} from '../hooks/useBookings';
import {useModalTurn} from '../hooks/useModalTurn';
import {useWords} from '../hooks/useWords';
import {platform} from '../platform/current';
import type {Photo, PhotoSource} from '../platform/types';
import {GUTTER, RADIUS, themed, THEMES} from '../theme';
import {jpegSource} from './Avatar';
import {Button, IconButton} from './Button';
import {Icon} from './Icon';
import {Row} from './Layout';
import {Problem} from './Notice';
import {Overlay} from './Overlay';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

/** A small photo that opens full screen. Without data it holds the photo's place. */
export function Thumbnail({
  data,
  size,
}: {
  data?: string;
  size?: Pick<ImageStyle, 'width' | 'height'>;
}) {
  const styles = useStyles();
  const {t} = useWords();
  const {top} = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const showing = useModalTurn({open: useIsFocused() && open});
  if (!data)
    return (
      <View style={[styles.thumbnail, size]}>
        <Icon name="image-outline" />
      </View>
    );

  const close = () => setOpen(false);
  return (
    <>
      <Touchable
        aria-label={t('common.photo.view')}
        onPress={() => setOpen(true)}
        style={[styles.thumbnail, size]}
      >
        <Image source={jpegSource(data)} style={styles.fill} />
      </Touchable>
      {showing && (
        <Overlay label={t('common.photo.name')} onClose={close}>
          <StatusBar barStyle="light-content" />
          <View style={styles.stage}>
            <Image
              accessible
              source={jpegSource(data)}
              aria-label={t('common.photo.name')}
              resizeMode="contain"
              style={styles.fill}
            />
            <IconButton
              icon="close"
              label={t('common.close')}
              onPress={close}
              style={[styles.close, {top: top + 12}]}
            />
          </View>
        </Overlay>
      )}
    </>
  );
}

const RequestPhoto = ({bookingId, photoId}: {bookingId: string; photoId: string}) => (
  <Thumbnail data={useRequestPhoto(bookingId, photoId).data?.data} />
);

/** The photos that came with a booking. */
export const RequestPhotos = ({bookingId, photoIds}: {bookingId: string; photoIds: string[]}) =>
  photoIds.length > 0 && (
    <Row wrap gap={8}>
      {photoIds.map(id => (
        <RequestPhoto key={id} bookingId={bookingId} photoId={id} />
      ))}
    </Row>
  );

interface PickerProps {
  limits?: PhotoLimits;
  onPicked: (photo: Photo) => unknown;
  onClose: () => void;
}

export function PhotoPickerSheet({limits = PHOTO_LIMITS, onPicked, onClose}: PickerProps) {
  const {t} = useWords();
  const [state, setState] = useState<PhotoSource | 'cancelled' | 'refused' | 'unreadable'>();
  const {pickPhoto, openSettings} = platform();

  async function pick(source: PhotoSource) {
    setState(source);
    const photo = await pickPhoto(source, limits);
    if (typeof photo === 'string') return setState(photo);
    onClose();
    onPicked(photo);
  }

  return (
    <Sheet title={t('common.photo.add')} onClose={onClose}>
      <Problem
        text={(state === 'refused' || state === 'unreadable') && t(`common.photo.${state}`)}
      />
      {state === 'refused' && openSettings && (
        <Button label={t('common.openSettings')} onPress={openSettings} />
      )}
      <Button
        look="tonal"
        icon="camera-outline"
        label={t('common.photo.camera')}
        busy={state === 'camera'}
        onPress={() => pick('camera')}
      />
      <Button
        look="tonal"
        icon="image-outline"
        label={t('common.photo.library')}
        busy={state === 'library'}
        onPress={() => pick('library')}
      />
    </Sheet>
  );
}

const useStyles = themed(({colours}) => ({
  thumbnail: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.chip,
    backgroundColor: colours.sunk,
  },
  fill: {width: '100%', height: '100%'},
  stage: {flex: 1, backgroundColor: THEMES.dark.colours.background},
  close: {position: 'absolute', left: GUTTER},
}));
