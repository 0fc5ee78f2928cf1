import type {ReactElement} from 'react';
import {FlatList} from 'react-native';
import type {Loading, Paged} from '../hooks/useLive';
import {useContentStyle} from './Screen';
import {Loaded} from './States';

interface Props<T> {
  from: Loading<T[]> & Partial<Pick<Paged<T>, 'loadMore'>>;
  header?: ReactElement;
  empty: ReactElement;
  children: (item: T) => ReactElement;
}

/** A virtualised list with all its states, which pages as it scrolls. It fills a `fixed` screen. */
export function List<T extends {id: string}>({from, header, empty, children}: Props<T>) {
  return (
    <FlatList
      data={from.data}
      keyExtractor={({id}) => id}
      renderItem={({item}) => children(item)}
      ListHeaderComponent={header}
      ListEmptyComponent={<Loaded from={from}>{() => empty}</Loaded>}
      onEndReached={from.loadMore}
      onEndReachedThreshold={1}
      windowSize={7}
      // Android would detach a row that the keyboard pushes out of view, and close its sheet.
      removeClippedSubviews={false}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={useContentStyle()}
    />
  );
}
