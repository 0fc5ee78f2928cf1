import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';
import type {Notification} from '../../../../domain/model/notification';
import {notificationText} from '../../../../domain/notificationText';
import {dayOf} from '../../../../domain/time';
import {
  Badge,
  Caption,
  Card,
  Column,
  Divider,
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

interface CardProps {
  notification: Notification;
  fresh: boolean;
  onPress: () => void;
}

function NewsCard({notification, fresh, onPress}: CardProps) {
  const {t, when, language} = useWords();
  const {title, body, about} = notificationText(notification, {language, role: useUser().role});
  const {icon, tone} = LOOKS[notification.kind];
  return (
    <Card gap={10} onPress={onPress}>
      <Row align="flex-start" gap={10}>
        <IconDisc name={icon} tone={tone} size={40} />
        <Column grow gap={2}>
          <Text kind="strong">{title}</Text>
          <Caption colour="text">{body}</Caption>
        </Column>
        <Column gap={4} align="flex-end">
          <Caption>{when.time(notification.createdAt)}</Caption>
          {fresh && <Badge label={t('chat.inbox.new')} />}
        </Column>
      </Row>
      {!!about && (
        <>
          <Divider />
          <Caption>{about}</Caption>
        </>
      )}
    </Card>
  );
}

export function InboxScreen({navigation}: RouteProps<'Inbox'>) {
  const {t, when} = useWords();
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
          const day = dayOf(notification.createdAt);
          const opensDay =
            notifications.data?.find(({createdAt}) => dayOf(createdAt) === day) === notification;
          return (
            <Column gap={10}>
              {opensDay && (
                <Text kind="strong" role="heading" aria-level={2}>
                  {when.day(day, now)}
                </Text>
              )}
              <NewsCard
                notification={notification}
                fresh={notification.createdAt >= newFrom}
                onPress={() => navigation.dispatch(goTo(destinationOf(notification)))}
              />
            </Column>
          );
        }}
      </List>
    </Screen>
  );
}
