import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {MAX_REQUEST_PHOTOS} from '../../../../domain/policy';
import {
  Button,
  Caption,
  IconButton,
  PhotoPickerSheet,
  Row,
  Section,
  Thumbnail,
} from '../../../components';
import {useWords} from '../../../hooks/useWords';
import {draftPhotos} from '../../../store/drafts';

interface Props {
  categoryId: string;
  prompt: string;
  photos: string[];
}

export function PhotoQuestion({categoryId, prompt, photos}: Props) {
  const {t} = useWords();
  const [picking, setPicking] = useState(false);
  const setPhotos = (next: string[]) => draftPhotos(categoryId).update(() => next);
  return (
    <Section title={prompt} aside={<Caption>{`${photos.length}/${MAX_REQUEST_PHOTOS}`}</Caption>}>
      <Row wrap gap={8}>
        {photos.map((data, index) => (
          <View key={index} style={styles.photo}>
            <Thumbnail data={data} />
            <IconButton
              icon="close"
              label={t('common.photo.remove')}
              onPress={() => setPhotos(photos.filter((_, at) => at !== index))}
              style={styles.remove}
            />
          </View>
        ))}
        {photos.length < MAX_REQUEST_PHOTOS && (
          <Button
            small
            look="tonal"
            icon="camera-plus-outline"
            label={t('common.photo.add')}
            onPress={() => setPicking(true)}
          />
        )}
      </Row>
      {picking && (
        <PhotoPickerSheet
          onPicked={({data}) => setPhotos([...photos, data])}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  photo: {paddingTop: 18, paddingRight: 18},
  remove: {position: 'absolute', top: 0, right: 0},
});
