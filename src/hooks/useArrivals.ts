import {useEffect, useEffectEvent, useRef} from 'react';

/** Tells once of each item that joins a newest-first list after it has loaded, oldest first. */
export function useArrivals<T extends {id: string}>(
  items: T[] | undefined,
  onArrival: (item: T) => void,
): void {
  const seen = useRef<Set<string>>(null);
  const tell = useEffectEvent(onArrival);

  useEffect(() => {
    if (!items) return;
    const known = (seen.current ??= new Set(items.map(({id}) => id)));
    for (const item of items.filter(({id}) => !known.has(id)).reverse()) {
      known.add(item.id);
      tell(item);
    }
  }, [items]);
}
