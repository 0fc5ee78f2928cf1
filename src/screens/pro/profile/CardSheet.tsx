import {useState} from 'react';
import {PORTRAIT_LIMITS} from '../../../../domain/model/basics';
import {publicName} from '../../../../domain/names';
import {MAX_NAME_LENGTH} from '../../../../domain/policy';
import {
  Avatar,
  Button,
  Caption,
  Column,
  Field,
  fits,
  PhotoPickerSheet,
  Row,
  SaveButton,
  Sheet,
} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import type {EditorProps} from './useProfileEditors';

/** The photo and names that customers see. */
export function CardSheet({pro, open, onClose}: EditorProps) {
  const {t} = useWords();
  const user = useUser();
  const [name, setName] = useState(user.name);
  const [businessName, setBusinessName] = useState(pro.businessName);
  const [photo, setPhoto] = useState<string | null>(null);
  const [picking, setPicking] = useState(false);
  const save = useCall('accounts', 'saveProProfile', onClose);
  if (!open) return null;

  const shown = photo ?? user.photo;
  const valid = !!name.trim() && [name, businessName].every(text => fits(text, MAX_NAME_LENGTH));
  return (
    <Sheet
      title={t('pro.card.title')}
      onClose={onClose}
      footer={
        <SaveButton
          progress={save}
          disabled={!valid}
          onPress={() => save.run({name, businessName, photo})}
        />
      }
    >
      <Row>
        <Avatar name={user.name} photo={shown} size={84} />
        <Column grow gap={6} align="flex-start">
          <Button
            small
            look="tonal"
            icon="camera-outline"
            label={t(shown ? 'pro.card.changePhoto' : 'common.photo.add')}
            onPress={() => setPicking(true)}
          />
          <Caption>{t('pro.card.photoHint')}</Caption>
        </Column>
      </Row>
      <Field
        label={t('pro.card.name')}
        hint={t('pro.card.nameHint', {name: publicName(name)})}
        error={name.trim() ? null : t('pro.card.nameMissing')}
        autoComplete="name"
        autoCapitalize="words"
        limit={MAX_NAME_LENGTH}
        value={name}
        onChangeText={setName}
      />
      <Field
        label={t('pro.card.business')}
        autoCapitalize="words"
        limit={MAX_NAME_LENGTH}
        value={businessName}
        onChangeText={setBusinessName}
      />
      {picking && (
        <PhotoPickerSheet
          limits={PORTRAIT_LIMITS}
          onPicked={({data}) => setPhoto(data)}
          onClose={() => setPicking(false)}
        />
      )}
    </Sheet>
  );
}
