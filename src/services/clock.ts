import {SECOND} from '../../domain/time';
import {DEVICE, readSaved, save} from './storage';

let offset = 0;
let synced = false;
const listeners = new Set<() => void>();

/** The server's time, whatever the device's clock says. */
export const serverNow = (): number => Date.now() + offset;

function setOffset(next: number): void {
  offset = next;
  listeners.forEach(listener => listener());
}

export function syncClock(now: number): void {
  // Smaller differences are only the reply's time on the way, and would make countdowns stutter.
  const drifted = Math.abs(now - serverNow()) >= SECOND;
  if (drifted) setOffset(now - Date.now());
  // If it can't be saved, the next reply after a start sets it again.
  if (drifted || !synced) save(DEVICE, 'clockOffset', offset).catch(() => {});
  synced = true;
}

/** Until the server has replied, the device's clock is taken to be as far out as it last was. */
export async function restoreClock(): Promise<void> {
  const saved = await readSaved(DEVICE, 'clockOffset');
  if (!synced && typeof saved === 'number') setOffset(saved);
}

export function onClockSync(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
