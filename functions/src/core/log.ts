import * as logger from 'firebase-functions/logger';

/**
 * An error's message can quote an address or a number, so only its kind and where it was thrown
 * are logged. `facts` holds codes and ids, and nothing personal.
 */
export function logFailure(what: string, facts: Record<string, string>, error: unknown): void {
  const {name, code, stack}: {name?: string; code?: unknown; stack?: string} = Object(error);
  const frames = stack?.split('\n').filter(line => /^\s+at /.test(line));
  logger.write({severity: 'ERROR', message: what, ...facts, error: {name, code, frames}});
}
