import type {VoiceEvents, VoicePeer} from './types';

interface Description {
  type: 'offer' | 'answer';
  sdp: string;
}

/** What a browser's RTCPeerConnection and react-native-webrtc's have in common. */
interface PeerConnection {
  connectionState: string;
  createOffer(): Promise<{sdp?: string}>;
  createAnswer(): Promise<{sdp?: string}>;
  setLocalDescription(description: Description): Promise<void>;
  setRemoteDescription(description: Description): Promise<void>;
  addIceCandidate(candidate: object): Promise<void>;
  addEventListener(
    type: 'icecandidate',
    listener: (event: {candidate: object | null}) => void,
  ): void;
  addEventListener(type: 'connectionstatechange', listener: () => void): void;
}

export function voicePeer(connection: PeerConnection, events: VoiceEvents): VoicePeer {
  connection.addEventListener('icecandidate', ({candidate}) => {
    if (candidate) events.onCandidate(JSON.stringify(candidate));
  });
  connection.addEventListener('connectionstatechange', () => {
    const state = connection.connectionState;
    if (state === 'connected' || state === 'failed') events.onState(state);
    if (state === 'disconnected') events.onState('interrupted');
  });

  async function describe(type: Description['type'], {sdp = ''}) {
    await connection.setLocalDescription({type, sdp});
    return sdp;
  }

  return {
    offer: async () => describe('offer', await connection.createOffer()),
    async answer(sdp) {
      await connection.setRemoteDescription({type: 'offer', sdp});
      return describe('answer', await connection.createAnswer());
    },
    takeAnswer: sdp => connection.setRemoteDescription({type: 'answer', sdp}),
    addCandidate: async candidate => connection.addIceCandidate(JSON.parse(candidate)),
  };
}
