import {IconButton, showToast} from '../../../components';
import {useFavourite} from '../../../hooks/useCustomer';
import {useWords} from '../../../hooks/useWords';

export function FavouriteHeart({providerId, bare = true}: {providerId: string; bare?: boolean}) {
  const {t} = useWords();
  const {data: on, set} = useFavourite(providerId);
  async function toggle() {
    if (set.busy || (await set.run(!on))) return;
    showToast({title: t('common.errors.unreachable'), icon: 'cloud-off-outline', tone: 'warning'});
  }
  return (
    <IconButton
      bare={bare}
      icon={on ? 'heart' : 'heart-outline'}
      colour={on ? 'danger' : 'muted'}
      label={t(on ? 'rewards.favourite.remove' : 'rewards.favourite.add')}
      onPress={toggle}
    />
  );
}
