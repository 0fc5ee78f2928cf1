/** What a browser can't show of a call: the speaker, the way to Settings, and each phone's overlay. */
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Refusal} from '../../domain/refusal';
import {UserContext} from '../../src/hooks/useUser';
import {providePlatform} from '../../src/platform/current';
import CallOverlay from '../../src/screens/common/calls/CallOverlay';
import {call} from '../../src/services/api';
import {callFeed} from '../../src/services/calls';
import {acceptCall, closeCall, useCalls} from '../../src/store/call';
import {runOn} from './device';

jest.mock('../../src/services/api');
jest.mock('../../src/services/calls');
jest.useFakeTimers();

const microphone = {setMuted: jest.fn(), setSpeaker: jest.fn(), close: jest.fn()};
const phone = {Glyph: () => null, openMicrophone: jest.fn(), openSettings: jest.fn()};

const Overlay = () => <CallOverlay ring={null} current={useCalls(calls => calls.current)} />;

async function pickUp() {
  render(
    <UserContext value={{id: 'liza', role: 'pro'}}>
      <Overlay />
    </UserContext>,
  );
  await act(async () =>
    acceptCall('liza', {bookingId: 'job', name: 'Bea S.', proId: null}, 'call'),
  );
}

beforeEach(() => {
  providePlatform(phone);
  phone.openMicrophone.mockResolvedValue(microphone);
  call.mockResolvedValue({callId: 'call', iceServers: []});
  callFeed.mockReturnValue({listen: () => () => {}});
});
afterEach(() => act(closeCall));

test.each(['ios', 'android'])(
  'on %s the speaker switches on, and hanging up frees the microphone',
  async system => {
    runOn(system);
    await pickUp();
    fireEvent.press(screen.getByRole('switch', {name: 'Speaker'}));
    expect(microphone.setSpeaker).toHaveBeenCalledWith(true);
    expect(screen.getByRole('switch', {name: 'Speaker'})).toBeChecked();

    fireEvent.press(screen.getByText('Hang up'));
    expect(microphone.close).toHaveBeenCalledTimes(1);
  },
);

test('a refused microphone leads to Settings, and leaves the call ringing', async () => {
  phone.openMicrophone.mockResolvedValue('refused');
  await pickUp();
  fireEvent.press(screen.getByText('Open Settings'));
  expect(phone.openSettings).toHaveBeenCalled();
  expect(call).not.toHaveBeenCalled();
});

test('a microphone that is granted after hanging up is freed at once', async () => {
  let grant;
  phone.openMicrophone.mockReturnValue(new Promise(resolve => (grant = resolve)));
  await pickUp();
  fireEvent.press(screen.getByText('Hang up'));
  await act(async () => grant(microphone));
  expect(microphone.close).toHaveBeenCalledTimes(1);
});

test('picking up too late on a second phone does not end the call on the first', async () => {
  call.mockRejectedValue(new Refusal('callOver'));
  await pickUp();
  expect(screen.getByText(/answered on another device/)).toBeOnTheScreen();
  expect(call.mock.calls).toEqual([['chat', 'pickUp', {callId: 'call'}]]);
  expect(microphone.close).toHaveBeenCalledTimes(1);
});
