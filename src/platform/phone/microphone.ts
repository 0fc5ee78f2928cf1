import InCallManager from 'react-native-incall-manager';
import {mediaDevices, permissions, RTCPeerConnection, type MediaStream} from 'react-native-webrtc';
import type {Microphone, Platform} from '../types';
import {voicePeer} from '../voicePeer';

function microphone(stream: MediaStream): Microphone {
  let connection: RTCPeerConnection | undefined;
  // Routes sound to the earpiece, and darkens the screen against an ear.
  InCallManager.start({media: 'audio'});
  return {
    connect(iceServers, events) {
      connection = new RTCPeerConnection({iceServers});
      for (const track of stream.getTracks()) connection.addTrack(track, stream);
      return voicePeer(connection, events);
    },
    setMuted(muted) {
      for (const track of stream.getTracks()) track.enabled = !muted;
    },
    // Null, which its types leave out, is the default route. False would abandon a headset.
    setSpeaker: on => InCallManager.setForceSpeakerphoneOn((on || null) as boolean),
    close() {
      connection?.close();
      stream.release();
      InCallManager.stop();
    },
  };
}

export const openMicrophone: Platform['openMicrophone'] = async () => {
  if (!(await permissions.request({name: 'microphone'}))) return 'refused';
  return mediaDevices.getUserMedia({audio: true}).then(microphone, () => 'unavailable');
};
