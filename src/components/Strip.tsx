import {createContext, use, useEffect, useMemo, useRef, useState, type ReactNode} from 'react';
import {FlatList, StyleSheet, useWindowDimensions, View} from 'react-native';
import {GUTTER} from '../theme';

interface Props<T> {
  label: string;
  items: T[];
  chosen: T | null;
  /** Of each chip, at normal text size. */
  width: number;
  children: (item: T) => ReactNode;
}

const GAP = 8;

/** Chips reach their cells past the list, which is slow to redraw and knows only their number. */
const ChipAt = createContext<(index: number) => ReactNode>(() => null);

const Cell = ({index}: {index: number}) => use(ChipAt)(index);

/** A row of equal chips that scrolls sideways, and keeps the chosen one in view. */
export function Strip<T extends string | number>({
  label,
  items,
  chosen,
  width,
  children,
}: Props<T>) {
  const list = useRef<FlatList>(null);
  const scrolled = useRef(0);
  const [room, setRoom] = useState(0);
  const cell = width * Math.max(1, useWindowDimensions().fontScale) + GAP;
  const index = chosen === null ? 0 : Math.max(0, items.indexOf(chosen));
  const [firstIndex] = useState(index);

  useEffect(() => {
    const left = index * cell - scrolled.current;
    if (room === 0 || (left >= 0 && left + cell + GUTTER <= room)) return;
    list.current?.scrollToOffset({
      offset: GUTTER + index * cell - (room - cell + GAP) / 2,
      animated: false,
    });
  }, [index, cell, room]);

  const cells = useMemo(
    () => (
      <FlatList
        ref={list}
        horizontal
        role="radiogroup"
        aria-label={label}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        data={Array.from({length: items.length}, (_, at) => at)}
        keyExtractor={String}
        getItemLayout={(_, at) => ({index: at, length: cell, offset: at * cell})}
        initialNumToRender={firstIndex + 7}
        windowSize={3}
        onLayout={({nativeEvent}) => setRoom(nativeEvent.layout.width)}
        onScroll={({nativeEvent}) => void (scrolled.current = nativeEvent.contentOffset.x)}
        style={styles.strip}
        contentContainerStyle={styles.content}
        renderItem={({item}) => (
          <View style={[styles.cell, {width: cell}]}>
            <Cell index={item} />
          </View>
        )}
      />
    ),
    [label, items.length, cell, firstIndex],
  );
  return <ChipAt value={at => items[at] !== undefined && children(items[at])}>{cells}</ChipAt>;
}

const styles = StyleSheet.create({
  strip: {flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER, marginVertical: -GAP / 2},
  content: {paddingHorizontal: GUTTER - GAP / 2},
  cell: {padding: GAP / 2},
});
