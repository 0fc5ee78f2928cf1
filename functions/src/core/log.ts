import * as logger from 'firebase-functions/logger';
import {Defect} from '../../../domain/defect';

/** Codes and ids, and nothing personal. `booking` is a booking's code. */
export type Facts = Record<string, string | undefined>;

/** The engine's and Firestore's words for mistakes in code, which name code and no values. */
const IMPERSONAL = [
  /^Cannot (read|set) properties of (undefined|null)( \(\w+ '[a-z][A-Za-z]*'\))?/,
  /^[\w$.()[\]]+ is not (a function|a constructor|iterable|defined)/,
  /^(Invalid time value|Maximum call stack size exceeded)/,
  /Cannot use "undefined" as a Firestore value( \(found in field "[\w.`]+"\))?/,
  /The query requires .*index.*/,
];

const noted = new WeakMap<object, Facts>();

/** For a `catch` on an error's way up: whoever logs the error will also log these facts. */
export const noting =
  (facts: Facts) =>
  (error: unknown): never => {
    noted.set(Object(error), {...facts, ...noted.get(Object(error))});
    throw error;
  };

/** Any other message can quote an address or a number, so its kind and its frames must do. */
function describe(error: unknown): object {
  const thrown: NodeJS.ErrnoException & {errors?: unknown[]} = Object(error);
  const {name, code, message, stack = '', cause = thrown.errors?.[0]} = thrown;
  const said = IMPERSONAL.map(pattern => pattern.exec(message)?.[0]).find(Boolean);
  return {
    name,
    code,
    message: error instanceof Defect ? message : said,
    frames: stack.replace(message, '').match(/(?<=^ +at ).*/gm),
    ...(cause !== undefined && {cause: describe(cause)}),
  };
}

export function logFailure(what: string, facts: Facts, error: unknown): void {
  const known = {...facts, ...noted.get(Object(error))};
  logger.write({severity: 'ERROR', message: what, ...known, error: describe(error)});
}
