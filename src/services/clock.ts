import {SECOND} from '../../domain/time';

let offset = 0;
const listeners = new Set<() => void>();

/** The server's time, whatever the device's clock says. */
export const serverNow = (): number => Date.now() + offset;

export function syncClock(now: number): void {
  // Smaller differences are only the reply's time on the way, and would make countdowns stutter.
  if (Math.abs(now - serverNow()) < SECOND) return;
  offset = now - Date.now();
  listeners.forEach(listener => listener());
}

export function onClockSync(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
