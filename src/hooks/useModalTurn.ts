import {useId, useLayoutEffect} from 'react';
import {create} from 'zustand';

const useMounted = create<{id: string; unprompted: boolean}[]>(() => []);

/**
 * Whether a modal may show. iOS presents one at a time, so one that nobody asked for, such as an
 * offer, waits for those that the user opened and for earlier ones like itself.
 */
export function useModalTurn({unprompted = false, open = true}): boolean {
  const id = useId();
  useLayoutEffect(() => {
    if (!open) return;
    useMounted.setState(all => [...all, {id, unprompted}], true);
    return () => useMounted.setState(all => all.filter(modal => modal.id !== id), true);
  }, [id, unprompted, open]);
  return useMounted(
    all => open && (!unprompted || (all[0]?.id === id && all.every(modal => modal.unprompted))),
  );
}
