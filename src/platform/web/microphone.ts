import type {Microphone, Platform} from '../types';
import {voicePeer} from '../voicePeer';

function microphone(stream: MediaStream): Microphone {
  const speaker = Object.assign(new Audio(), {autoplay: true});
  let connection: RTCPeerConnection | undefined;
  return {
    connect(iceServers, events) {
      connection = new RTCPeerConnection({iceServers});
      for (const track of stream.getTracks()) connection.addTrack(track, stream);
      connection.addEventListener('track', ({track}) => {
        speaker.srcObject = new MediaStream([track]);
      });
      return voicePeer(connection, events);
    },
    setMuted(muted) {
      for (const track of stream.getTracks()) track.enabled = !muted;
    },
    setSpeaker: null,
    close() {
      connection?.close();
      speaker.srcObject = null;
      for (const track of stream.getTracks()) track.stop();
    },
  };
}

export const openMicrophone: Platform['openMicrophone'] = async () => {
  try {
    return microphone(await navigator.mediaDevices.getUserMedia({audio: true}));
  } catch (error) {
    return error instanceof Error && error.name === 'NotAllowedError' ? 'refused' : 'unavailable';
  }
};
