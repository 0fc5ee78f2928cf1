import type {RefusalCode} from './api';

export type RefusalParams = Record<string, string | number>;

/** An expected "no". Its code crosses the wire, and the app puts it into the user's language. */
export class Refusal extends Error {
  readonly code: RefusalCode;
  readonly params: RefusalParams;

  constructor(code: RefusalCode, params: RefusalParams = {}) {
    super(code);
    this.name = 'Refusal';
    this.code = code;
    this.params = params;
  }
}

export function refuse(code: RefusalCode, params?: RefusalParams): never {
  throw new Refusal(code, params);
}

/** Runs a rule that may refuse, and hands back the refusal in place of throwing it. */
export function attempt<T>(rule: () => T): T | Refusal {
  try {
    return rule();
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
