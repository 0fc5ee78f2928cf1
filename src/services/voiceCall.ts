/** This phone's side of one call, from opening the microphone to freeing it. */
import {
  CALL_RENEWAL,
  SILENCE_PATIENCE,
  type Call,
  type CallEnding,
  type Line,
} from '../../domain/model/call';
import {RING_LIFE} from '../../domain/policy';
import {Refusal} from '../../domain/refusal';
import {platform} from '../platform/current';
import type {Microphone, VoicePeer} from '../platform/types';
import {call as ask} from './api';
import {callFeed, sendCandidate, watchCandidates} from './calls';
import {serverNow} from './clock';

export interface CallState {
  phase: 'calling' | 'ringing' | 'connecting' | 'connected' | 'reconnecting';
  /** Once set, the call is over. `failed` comes with an `error`. */
  ending: CallEnding | 'microphoneRefused' | 'noMicrophone' | 'failed' | null;
  error?: unknown;
  connectedAt: number | null;
  muted: boolean;
  /** Null where there is no earpiece to switch from. */
  speaker: boolean | null;
}

/** With a `bookingId` this phone rings; without one it picks up. */
export interface Dial {
  uid: string;
  callId: string;
  bookingId?: string;
}

/** The other side's timers and the server's sweep make up for any one signal that is lost. */
const ignoreLoss = () => {};

export class VoiceCall {
  state: CallState;
  callId: string;
  private readonly dial: Dial;
  private readonly onChange: (state: CallState) => void;
  private microphone?: Microphone;
  private peer?: VoicePeer;
  private described = false;
  private deadline?: ReturnType<typeof setTimeout>;
  private readonly cleanUps: (() => void)[] = [];

  constructor(dial: Dial, onChange: (state: CallState) => void) {
    this.dial = dial;
    this.callId = dial.callId;
    this.onChange = onChange;
    const phase = dial.bookingId ? 'calling' : 'connecting';
    this.state = {phase, ending: null, connectedAt: null, muted: false, speaker: null};
    this.join().catch(error => this.leave('failed', error));
  }

  setMuted(muted: boolean): void {
    this.microphone?.setMuted(muted);
    this.update({muted});
  }

  setSpeaker(speaker: boolean): void {
    this.microphone?.setSpeaker?.(speaker);
    this.update({speaker});
  }

  hangUp(): void {
    this.leave('hungUp');
  }

  private async join(): Promise<void> {
    const microphone = await platform().openMicrophone();
    if (microphone === 'refused') return this.finish('microphoneRefused');
    if (microphone === 'unavailable') return this.finish('noMicrophone');
    if (this.state.ending) return microphone.close();
    this.microphone = microphone;
    microphone.setMuted(this.state.muted);
    this.update({speaker: microphone.setSpeaker && false});

    const {callId, bookingId} = this.dial;
    const line = await (bookingId
      ? ask('chat', 'ring', {callId, bookingId})
      : ask('chat', 'pickUp', {callId}));
    this.callId = line.callId;
    // A hang-up made meanwhile may have reached the server before the call did.
    if (this.state.ending) return this.tellServer();

    this.giveUpAfter(RING_LIFE, 'missed');
    const follow = (call: Call | null) =>
      void this.follow(call, microphone, line).catch(ignoreLoss);
    this.cleanUps.push(callFeed(line.callId).listen(follow, () => this.leave('dropped')));
  }

  private async follow(call: Call | null, microphone: Microphone, line: Line): Promise<void> {
    if (!call || call.ending) return this.finish(call?.ending ?? 'dropped');
    if (call.status === 'ringing') return this.update({phase: 'ringing'});

    const offering = call.calleeId === this.dial.uid;
    const signal = (sdp: string) => ask('chat', 'signal', {callId: call.id, sdp}).catch(ignoreLoss);
    if (!this.peer) {
      this.peer = this.connect(microphone, line);
      if (offering) return signal(await this.peer.offer());
    }

    const {peer} = this;
    const theirs = offering ? call.answer : call.offer;
    if (!theirs || this.described) return;
    this.described = true;
    if (offering) await peer.takeAnswer(theirs);
    else void signal(await peer.answer(theirs));
    if (this.state.ending) return;
    const take = (candidate: string) => void peer.addCandidate(candidate).catch(ignoreLoss);
    this.cleanUps.push(
      watchCandidates(call.id, offering ? call.callerId : call.calleeId, take, ignoreLoss),
    );
  }

  private connect(microphone: Microphone, {callId, iceServers}: Line): VoicePeer {
    const renewal = setInterval(
      () => ask('chat', 'stayOn', {callId}).catch(ignoreLoss),
      CALL_RENEWAL,
    );
    this.cleanUps.push(() => clearInterval(renewal));
    this.awaitSound('connecting');

    return microphone.connect(iceServers, {
      onCandidate: candidate =>
        sendCandidate(callId, {senderId: this.dial.uid, candidate}).catch(ignoreLoss),
      onState: state => {
        if (state === 'failed') return this.leave('dropped');
        if (state === 'interrupted') return this.awaitSound('reconnecting');
        clearTimeout(this.deadline);
        this.update({phase: 'connected', connectedAt: this.state.connectedAt ?? serverNow()});
      },
    });
  }

  private awaitSound(phase: 'connecting' | 'reconnecting'): void {
    this.update({phase});
    this.giveUpAfter(SILENCE_PATIENCE, 'dropped');
  }

  private giveUpAfter(span: number, ending: CallEnding): void {
    clearTimeout(this.deadline);
    this.deadline = setTimeout(() => this.leave(ending), span);
  }

  private leave(ending: CallState['ending'], error?: unknown): void {
    if (this.state.ending) return;
    this.finish(ending, error);
    // After a refusal the call isn't this phone's to end: another of the user's may have picked up.
    if (!(error instanceof Refusal)) this.tellServer();
  }

  private tellServer(): void {
    endCall(this.callId, this.state.ending !== 'hungUp');
  }

  private finish(ending: CallState['ending'], error?: unknown): void {
    if (this.state.ending) return;
    this.update({ending, error});
    clearTimeout(this.deadline);
    this.cleanUps.forEach(cleanUp => cleanUp());
    this.microphone?.close();
  }

  private update(change: Partial<CallState>): void {
    if (this.state.ending) return;
    this.state = {...this.state, ...change};
    this.onChange(this.state);
  }
}

export const endCall = (callId: string, dropped = false): void =>
  void ask('chat', 'hangUp', {callId, dropped}).catch(ignoreLoss);
