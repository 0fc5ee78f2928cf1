import {useEffect, useState} from 'react';
import {PORTRAIT_LIMITS} from '../../../../domain/model/basics';
import {publicName} from '../../../../domain/names';
import {
  Avatar,
  Button,
  Card,
  Column,
  LeaveGuard,
  PhotoPickerSheet,
  Problem,
  Screen,
  showToast,
} from '../../../components';
import {useSaveProfile} from '../../../hooks/useProfile';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {NameField} from '../../auth/fields';
import {refusalOf} from '../../auth/Unanswered';

export default function ProfileScreen({navigation}: RouteProps<'ChangeProfile'>) {
  const {t} = useWords();
  const user = useUser();
  const [name, setName] = useState(user.name);
  const [photo, setPhoto] = useState(user.photo);
  const [picking, setPicking] = useState(false);
  const [saved, setSaved] = useState(false);
  const saving = useSaveProfile();
  const seenAs = user.role === 'customer' && publicName(name);

  async function save() {
    if (!(await saving.run(name, photo))) return;
    showToast({title: t('common.saved')});
    setSaved(true);
  }
  // Only after a render, which takes the guard away.
  useEffect(() => {
    if (saved) navigation.goBack();
  }, [saved, navigation]);

  const footer = (
    <>
      <Problem text={!saving.refusal && saving.error} />
      <Button label={t('common.save')} busy={saving.busy} onPress={save} />
    </>
  );
  return (
    <Screen title={t('account.profile.title')} footer={footer}>
      <Card>
        <Column gap={8} align="center">
          <Avatar name={name.trim()} photo={photo} size={112} />
          <Button
            small
            look="tonal"
            icon="camera-outline"
            label={t(photo ? 'account.profile.changePhoto' : 'common.photo.add')}
            onPress={() => setPicking(true)}
          />
          {!!photo && (
            <Button
              small
              look="plainDanger"
              label={t('common.photo.remove')}
              onPress={() => setPhoto(null)}
            />
          )}
        </Column>
        <NameField
          value={name}
          hint={seenAs ? t('account.profile.seenAs', {name: seenAs}) : undefined}
          error={refusalOf(saving)}
          onChange={saving.clear}
          onChangeText={setName}
          onSubmitEditing={save}
        />
      </Card>
      <LeaveGuard unsaved={!saved && (name !== user.name || photo !== user.photo)} />
      {picking && (
        <PhotoPickerSheet
          limits={PORTRAIT_LIMITS}
          onPicked={({data}) => setPhoto(data)}
          onClose={() => setPicking(false)}
        />
      )}
    </Screen>
  );
}
