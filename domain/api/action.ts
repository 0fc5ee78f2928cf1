import type * as z from 'zod';
import type {Role} from '../model/user';

/** `signedIn` needs a sign-in but no account yet; `anyone` needs neither. */
export type Who = readonly Role[] | 'signedIn' | 'anyone';

export interface Action<W extends Who = Who, Input extends z.ZodType = z.ZodType, Out = unknown> {
  who: W;
  input: Input;
  /** Carries the reply's type, and no value. */
  output?: Out;
}

/** Declares who may call an action and what it takes. It returns nothing unless `returns` says. */
export function action<const W extends Who, Input extends z.ZodType>(who: W, input: Input) {
  const returns = <Out>(): Action<W, Input, Out> => ({who, input});
  return {...returns<void>(), returns};
}

export type OutputOf<A> = A extends Action<Who, z.ZodType, infer Out> ? Out : never;
export type InputOf<A> = A extends Action ? z.input<A['input']> : never;
