import {useEffect, useRef, useState} from 'react';
import {FlatList, ScrollView, StyleSheet, View} from 'react-native';
import type {Booking} from '../../../../domain/model/booking';
import {dayOf, MINUTE} from '../../../../domain/time';
import {Caption, EmptyState, Link, Loaded, Problem} from '../../../components';
import {useThread, type ThreadMessage} from '../../../hooks/useChat';
import {useOtherSide} from '../../../hooks/useOtherSide';
import {useNow} from '../../../hooks/useNow';
import {useWords} from '../../../hooks/useWords';
import {useOnline} from '../../../store/connection';
import {GUTTER} from '../../../theme';
import {MessageRow} from './MessageRow';
import {ReportSheet} from './ReportSheet';

const RUN_GAP = 5 * MINUTE;

/** Messages that one person sends in a row share one time, under the last of them. */
const continues = (message: ThreadMessage, next?: ThreadMessage) =>
  next?.senderId === message.senderId &&
  next.kind !== 'missedCall' &&
  !next.unsent &&
  next.createdAt - message.createdAt < RUN_GAP;

export function Thread({booking, providerId}: {booking: Booking; providerId: string}) {
  const {t, when, explain} = useWords();
  const now = useNow();
  const online = useOnline();
  const other = useOtherSide(booking);
  const {stored, messages} = useThread(booking.id, providerId);
  const [reporting, setReporting] = useState<ThreadMessage | null>(null);

  const list = useRef<FlatList<ThreadMessage>>(null);
  const justWritten = messages[0]?.unsent?.id;
  useEffect(() => {
    if (justWritten) list.current?.scrollToOffset({offset: 0, animated: false});
  }, [justWritten]);

  if (messages.length === 0) {
    return (
      <ScrollView tabIndex={0} contentContainerStyle={[styles.content, styles.empty]}>
        <Loaded from={stored}>
          {() => (
            <EmptyState
              drawing="chat"
              title={t('chat.empty')}
              body={t(booking.chatOpen ? 'chat.emptyBody' : 'chat.emptyClosed', {name: other.name})}
            />
          )}
        </Loaded>
      </ScrollView>
    );
  }

  function renderMessage({item, index}: {item: ThreadMessage; index: number}) {
    const day = dayOf(item.createdAt);
    const earlier = messages[index + 1];
    return (
      <View>
        {(!earlier || dayOf(earlier.createdAt) < day) && (
          <Caption align="center" style={styles.between}>
            {when.day(day, now)}
          </Caption>
        )}
        <MessageRow
          booking={booking}
          message={item}
          endsRun={!continues(item, messages[index - 1])}
          onReport={() => setReporting(item)}
        />
      </View>
    );
  }

  return (
    <>
      <FlatList
        ref={list}
        inverted
        role="log"
        aria-label={t('chat.messages')}
        tabIndex={0}
        data={messages}
        keyExtractor={({id}) => id}
        renderItem={renderMessage}
        ListHeaderComponent={
          <Problem text={!!stored.error && explain(stored.error)}>
            <Link label={t('common.retry')} onPress={stored.retry} />
          </Problem>
        }
        ListFooterComponent={
          <Caption align="center" style={styles.between}>
            {t(stored.loadMore ? (online ? 'common.loading' : 'chat.olderOffline') : 'chat.safety')}
          </Caption>
        }
        onEndReached={online ? stored.loadMore : null}
        onEndReachedThreshold={0.3}
        windowSize={7}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {reporting && (
        <ReportSheet other={other} message={reporting} onClose={() => setReporting(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: {paddingHorizontal: GUTTER, paddingVertical: 8},
  empty: {flexGrow: 1},
  between: {marginVertical: 10},
});
