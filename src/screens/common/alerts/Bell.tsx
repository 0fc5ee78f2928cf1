import {useNavigation} from '@react-navigation/native';
import {IconButton} from '../../../components';
import {useUnreadNotifications} from '../../../hooks/useUnread';
import {useWords} from '../../../hooks/useWords';

export function Bell() {
  const {t} = useWords();
  const navigation = useNavigation();
  const unread = useUnreadNotifications().items?.length;
  const name = t('chat.inbox.title');
  return (
    <IconButton
      icon="bell-outline"
      label={unread ? t('chat.withUnread', {name, unread}) : name}
      count={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
