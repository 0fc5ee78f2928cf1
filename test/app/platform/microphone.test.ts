import InCallManager from 'react-native-incall-manager';
import {mediaDevices, permissions, RTCPeerConnection} from 'react-native-webrtc';
import {openMicrophone} from '../../../src/platform/phone/microphone';

const ICE_SERVERS = [{urls: ['turn:turn.example.ph'], username: 'user', credential: 'pass'}];

async function startCall() {
  const events = {onCandidate: jest.fn(), onState: jest.fn()};
  const microphone = await openMicrophone();
  const peer = microphone.connect(ICE_SERVERS, events);
  const stream = await mediaDevices.getUserMedia.mock.results[0].value;
  const connection = RTCPeerConnection.mock.results[0].value;
  const emit = (type, fields) => connection.dispatchEvent(Object.assign(new Event(type), fields));
  return {microphone, peer, events, stream, connection, emit};
}

test("a refused microphone leaves the phone's audio alone", async () => {
  permissions.request.mockResolvedValueOnce(false);
  expect(await openMicrophone()).toBe('refused');
  expect(InCallManager.start).not.toHaveBeenCalled();
});

test('a microphone that fails to open is unavailable', async () => {
  mediaDevices.getUserMedia.mockRejectedValueOnce({name: 'AbortError'});
  expect(await openMicrophone()).toBe('unavailable');
  expect(InCallManager.start).not.toHaveBeenCalled();
});

test('the caller offers their voice through the given servers, and takes the answer', async () => {
  const {peer, connection, stream} = await startCall();
  expect(RTCPeerConnection).toHaveBeenCalledWith({iceServers: ICE_SERVERS});
  expect(connection.addTrack).toHaveBeenCalledWith(stream.getTracks()[0], stream);
  expect(await peer.offer()).toBe('our offer');
  await peer.takeAnswer('their answer');
  expect(connection.setLocalDescription).toHaveBeenCalledWith({type: 'offer', sdp: 'our offer'});
  expect(connection.setRemoteDescription).toHaveBeenCalledWith({
    type: 'answer',
    sdp: 'their answer',
  });
});

test('the one who is called answers the offer', async () => {
  const {peer, connection} = await startCall();
  expect(await peer.answer('their offer')).toBe('our answer');
  expect(connection.setRemoteDescription).toHaveBeenCalledWith({type: 'offer', sdp: 'their offer'});
  expect(connection.setLocalDescription).toHaveBeenCalledWith({type: 'answer', sdp: 'our answer'});
});

test('a candidate survives the trip as text, and the end of candidates is not sent', async () => {
  const {peer, events, connection, emit} = await startCall();
  const candidate = {candidate: 'candidate:1', sdpMid: '0', sdpMLineIndex: 0};
  emit('icecandidate', {candidate});
  emit('icecandidate', {candidate: null});
  expect(events.onCandidate).toHaveBeenCalledTimes(1);
  await peer.addCandidate(events.onCandidate.mock.calls[0][0]);
  expect(connection.addIceCandidate).toHaveBeenCalledWith(candidate);
});

test('a call reports connecting, dropping and failing', async () => {
  const {events, connection, emit} = await startCall();
  for (const state of ['connecting', 'connected', 'disconnected', 'failed', 'closed']) {
    connection.connectionState = state;
    emit('connectionstatechange');
  }
  expect(events.onState.mock.calls.flat()).toEqual(['connected', 'interrupted', 'failed']);
});

test('mute and speaker go on and off', async () => {
  const {microphone, stream} = await startCall();
  for (const on of [true, false]) {
    microphone.setMuted(on);
    microphone.setSpeaker(on);
    expect(stream.getTracks()[0].enabled).toBe(!on);
    expect(InCallManager.setForceSpeakerphoneOn).toHaveBeenLastCalledWith(on ? true : null);
  }
});

test('hanging up frees the connection, the microphone and the earpiece', async () => {
  const {microphone, stream, connection} = await startCall();
  microphone.close();
  expect(connection.close).toHaveBeenCalled();
  expect(stream.release).toHaveBeenCalled();
  expect(InCallManager.stop).toHaveBeenCalled();
});
