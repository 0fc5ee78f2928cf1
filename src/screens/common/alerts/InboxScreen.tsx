import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import {notificationText} from '../../../../domain/notificationText';
import {
  Badge,
  Caption,
  Card,
  Column,
  EmptyState,
  IconDisc,
  List,
  Row,
  Screen,
  Text,
} from '../../../components';
import {useNow} from '../../../hooks/useNow';
import {useMarkRead, useNotifications, useUnreadNotifications} from '../../../hooks/useUnread';
import {useUser} from '../../../hooks/useUser';
import {useWords} from '../../../hooks/useWords';
import type {RouteProps} from '../../../navigation/routes';
import {usePreloadChat} from '../chat/lazyChat';
import {destinationOf, goTo, LOOKS} from './kinds';

export function InboxScreen({navigation}: RouteProps<'Inbox'>) {
  const {t, when, language} = useWords();
  const {role} = useUser();
  const now = useNow();
  const notifications = useNotifications();
  const unread = useUnreadNotifications();
  useMarkRead(unread, useIsFocused());
  usePreloadChat();

  // Opening the inbox reads it, but what was new stays marked until the user leaves.
  const [newFrom, setNewFrom] = useState(Infinity);
  const oldestUnread = unread.items?.at(-1)?.createdAt ?? Infinity;
  if (oldestUnread < newFrom) setNewFrom(oldestUnread);

  const empty = (
    <EmptyState
      drawing="bell"
      title={t('chat.inbox.empty')}
      body={t(role === 'pro' ? 'chat.inbox.emptyForPro' : 'chat.inbox.emptyForCustomer')}
      action={{label: t('chat.goBack'), onPress: navigation.goBack}}
    />
  );
  return (
    <Screen fixed title={t('chat.inbox.title')}>
      <List from={notifications} empty={empty}>
        {notification => {
          const {title, body, about} = notificationText(notification, {language, role});
          const {icon, tone} = LOOKS[notification.kind];
          return (
            <Card onPress={() => navigation.dispatch(goTo(destinationOf(notification)))}>
              <Row align="flex-start">
                <IconDisc name={icon} tone={tone} size={40} />
                <Column grow gap={2}>
                  <Text kind="strong">{title}</Text>
                  <Caption colour="text">{body}</Caption>
                  {!!about && <Caption>{about}</Caption>}
                  <Row spread wrap>
                    <Caption>{when.dayAndTime(notification.createdAt, now)}</Caption>
                    {notification.createdAt >= newFrom && <Badge label={t('chat.inbox.new')} />}
                  </Row>
                </Column>
              </Row>
            </Card>
          );
        }}
      </List>
    </Screen>
  );
}
