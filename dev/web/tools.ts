import {syncClock} from '../../src/services/clock';
import type {DevTools} from '../functions/devTools';
import {functionUrl, type StackPorts} from '../stack/ports';

declare const STACK_PORTS: StackPorts;
export const ports = STACK_PORTS;

type Answers = {[Name in keyof DevTools]: Awaited<ReturnType<DevTools[Name]>>};

export async function tool<Name extends keyof DevTools>(
  name: Name,
  argument: string | number = '',
): Promise<Answers[Name]> {
  const response = await fetch(functionUrl(ports, `devTools/${name}/${argument}`), {
    method: 'POST',
  });
  return response.json();
}

// A jump made in one tab resyncs them all.
const jumps = new BroadcastChannel('clock');
jumps.onmessage = ({data}: MessageEvent<number>) => syncClock(data);

export async function jumpTo(at: number): Promise<void> {
  const now = await tool('jump', at);
  syncClock(now);
  jumps.postMessage(now);
}
