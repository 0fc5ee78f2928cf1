import {useQuery} from '@tanstack/react-query';
import {nanoid} from 'nanoid/non-secure';
import {useRef, useState} from 'react';
import type {ActionName, Input, Output, RefusalCode, Subject} from '../../domain/api';
import {Refusal} from '../../domain/refusal';
import {SECOND} from '../../domain/time';
import {call} from '../services/api';
import {useOnline} from '../store/connection';
import {answers} from '../store/session';
import type {Loading} from './useLive';
import {Offline, useWords} from './useWords';

export interface Progress {
  busy: boolean;
  /** In plain words. */
  error: string | null;
}

export interface Action<Args extends unknown[]> extends Progress {
  /** Resolves to whether it succeeded, and never rejects. */
  run: (...args: Args) => Promise<boolean>;
  refusal: RefusalCode | null;
  clear: () => void;
}

/** Something that a tap sets off. It needs a connection, and can't run twice at once. */
export function useAction<Args extends unknown[]>(
  perform: (...args: Args) => Promise<unknown>,
): Action<Args> {
  const {explain} = useWords();
  const [{busy, error}, setState] = useState<{busy: boolean; error?: unknown}>({busy: false});
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) return false;
    running.current = true;
    setState({busy: true});
    try {
      if (!useOnline.getState()) throw new Offline();
      await perform(...args);
      setState({busy: false});
      return true;
    } catch (failure) {
      setState({busy: false, error: failure});
      // A refusal often means that what the screen was told earlier is out of date.
      if (failure instanceof Refusal) void answers.invalidateQueries();
      return false;
    } finally {
      running.current = false;
    }
  }

  return {
    run,
    busy,
    error: error ? explain(error) : null,
    refusal: error instanceof Refusal ? error.code : null,
    clear: () => setState(state => ({busy: state.busy})),
  };
}

/** A server action that changes something. */
export function useCall<S extends Subject, A extends ActionName<S>>(
  subject: S,
  action: A,
  onDone?: (result: Output<S, A>) => unknown,
): Action<[Input<S, A>]> {
  return useAction(async (input: Input<S, A>) => {
    const result = await call(subject, action, input);
    void answers.invalidateQueries({refetchType: 'none'});
    await onDone?.(result);
  });
}

/** A server action that only answers. With no input yet, it stays loading. */
export function useAnswer<S extends Subject, A extends ActionName<S>>(
  subject: S,
  action: A,
  input: Input<S, A> | null,
): Loading<Output<S, A>> {
  const {data, error, refetch} = useQuery({
    queryKey: [subject, action, input],
    queryFn: () => call(subject, action, input as Input<S, A>),
    enabled: input !== null,
    staleTime: 10 * SECOND,
  });
  return {data, error, retry: () => void refetch()};
}

export const newRequestId = (): string => `r${nanoid()}`;

/** One id for all tries at one request, so that a retry after a lost reply can't act twice. */
export function useRequestId(): [id: string, renew: () => void] {
  const [id, setId] = useState(newRequestId);
  return [id, () => setId(newRequestId())];
}
