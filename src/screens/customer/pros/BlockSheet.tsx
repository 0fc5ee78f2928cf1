import {ConfirmSheet, showToast} from '../../../components';
import {useCall} from '../../../hooks/useAction';
import {useFavourite} from '../../../hooks/useCustomer';
import {useWords} from '../../../hooks/useWords';

export function BlockSheet({
  providerId,
  name,
  onClose,
}: {
  providerId: string;
  name: string;
  onClose: () => void;
}) {
  const {t} = useWords();
  const favourite = useFavourite(providerId);
  const block = useCall('rewards', 'blockPro', async () => {
    await favourite.set.run(false);
    showToast({title: t('rewards.blocked.done', {name})});
    onClose();
  });
  return (
    <ConfirmSheet
      danger
      title={t('rewards.blocked.ask', {name})}
      body={t('rewards.blocked.body')}
      confirm={t('rewards.blocked.confirm')}
      progress={block}
      onConfirm={() => block.run({providerId, blocked: true})}
      onClose={onClose}
    />
  );
}
