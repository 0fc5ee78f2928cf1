import {SECOND} from '../../domain/time';
import {DEVICE, readSaved, save} from './storage';

let offset = 0;
const listeners = new Set<() => void>();

/** The server's time, whatever the device's clock says. */
export const serverNow = (): number => Date.now() + offset;

function setOffset(next: number): void {
  offset = next;
  listeners.forEach(listener => listener());
}

let lastTicket = 0;
let ticketHeeded = 0;

/** Taken as the server is asked, so that a reply that was overtaken can't set the clock back. */
export const clockTicket = (): number => (lastTicket += 1);

export function syncClock(now: number, ticket = clockTicket()): void {
  if (ticket < ticketHeeded) return;
  // Smaller differences are only the reply's time on the way, and would make countdowns stutter.
  const drifted = Math.abs(now - serverNow()) >= SECOND;
  if (drifted) setOffset(now - Date.now());
  // If it can't be saved, the next reply after a start sets it again.
  if (drifted || !ticketHeeded) save(DEVICE, 'clockOffset', offset).catch(() => {});
  ticketHeeded = ticket;
}

/** Until the server has replied, the device's clock is taken to be as far out as it last was. */
export async function restoreClock(): Promise<void> {
  const saved = await readSaved(DEVICE, 'clockOffset');
  if (!ticketHeeded && typeof saved === 'number') setOffset(saved);
}

export function onClockSync(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
