import {top} from '../paths';
import {HOUR, MINUTE, SECOND} from '../time';

export const CALL_RATE = {count: 30, per: HOUR};
/** A call holds its two lines for this long at a time, so a dead app leaves nobody busy. */
export const CALL_LEASE = 90 * SECOND;
export const CALL_RENEWAL = 25 * SECOND;
/** How long a call may go without sound, at its start or after a break. */
export const SILENCE_PATIENCE = 20 * SECOND;
export const ENDED_CALL_LIFE = 5 * MINUTE;
export const TURN_CREDENTIAL_LIFE = HOUR;
export const MAX_SDP_LENGTH = 20_000;

export type CallEnding = 'hungUp' | 'declined' | 'missed' | 'busy' | 'dropped';

export interface Call {
  id: string;
  bookingId: string;
  providerId: string;
  callerId: string;
  /** First name and initial. */
  callerName: string;
  calleeId: string;
  /** Whose lines it holds: both people until it ends, and then nobody. */
  holding: string[];
  status: 'ringing' | 'answered' | 'ended';
  ending: CallEnding | null;
  /** SDP. The callee offers, so no network address is shared until they have picked up. */
  offer: string | null;
  answer: string | null;
  /** When the ring or the lease runs out, or when an ended call is deleted. */
  dueAt: number;
}

/** In the call's `candidates`. */
export interface IceCandidate {
  senderId: string;
  candidate: string;
}

export interface IceServer {
  urls: string[];
  username?: string;
  credential?: string;
}

/** What a phone needs to take part in a call. */
export interface Line {
  callId: string;
  iceServers: IceServer[];
}

export const callPath = top<Call>('calls');
