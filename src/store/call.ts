import {create} from 'zustand';
import {newDocumentId} from '../services/chat';
import {endCall, VoiceCall, type CallState, type Dial} from '../services/voiceCall';

export type {CallState};

/** The other side of a booking. */
export interface OtherSide {
  bookingId: string;
  name: string;
  /** Null when they are the customer. */
  proId: string | null;
}

export interface CurrentCall {
  other: OtherSide;
  voice: VoiceCall;
  state: CallState;
}

/** `silencedId` is a ring that was turned away, and stops at once whenever the server hears of it. */
export const useCalls = create<{current: CurrentCall | null; silencedId: string | null}>(() => ({
  current: null,
  silencedId: null,
}));

function begin(other: OtherSide, dial: Dial): void {
  if (useCalls.getState().current?.state.ending === null) return;
  const voice: VoiceCall = new VoiceCall(dial, state =>
    useCalls.setState({current: {other, voice, state}}),
  );
  useCalls.setState({current: {other, voice, state: voice.state}});
}

export const placeCall = (uid: string, other: OtherSide): void =>
  begin(other, {uid, callId: newDocumentId(), bookingId: other.bookingId});

export const acceptCall = (uid: string, other: OtherSide, callId: string): void =>
  begin(other, {uid, callId});

export function declineCall(callId: string): void {
  useCalls.setState({current: null, silencedId: callId});
  endCall(callId);
}

/** Hangs up, if the call is still on, and puts it away. */
export function closeCall(): void {
  const {current} = useCalls.getState();
  if (current && !current.state.ending) {
    current.voice.hangUp();
    useCalls.setState({silencedId: current.voice.callId});
  }
  useCalls.setState({current: null});
}
