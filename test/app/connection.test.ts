import NetInfo from '@react-native-community/netinfo';
import {waitFor} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {call, TIMEOUT} from '../../src/services/api';
import {reconnect} from '../../src/services/feed';
import {watchConnection} from '../../src/store/connection';
import {useEntries, watch} from '../../src/store/live';

jest.mock('../../src/services/api');
jest.mock('../../src/services/feed');

const setNetwork = isConnected => NetInfo.addEventListener.mock.lastCall[0]({isConnected});
const setAppState = state => AppState.addEventListener.mock.lastCall[1](state);

beforeEach(() => void watchConnection());

test('Firestore is woken when the connection returns, and not by other news of the network', () => {
  [true, true, false].forEach(setNetwork);
  expect(reconnect).not.toHaveBeenCalled();
  [true, true].forEach(setNetwork);
  expect(reconnect).toHaveBeenCalledTimes(1);
});

test('coming back from the background reconnects and asks the time; a system prompt does not', async () => {
  ['active', 'inactive', 'active', 'background', 'inactive', 'active'].forEach(setAppState);
  await waitFor(() => expect(call).toHaveBeenCalled());
  expect(call).toHaveBeenCalledTimes(1);
  expect(reconnect).toHaveBeenCalledTimes(1);
});

test('only a feed that had failed listens again when the connection returns', () => {
  const [failed, working] = ['failed', 'working'].map(key => ({
    key,
    listen: jest.fn(() => () => {}),
  }));
  for (const feed of [failed, working]) watch('bea', feed);
  failed.listen.mock.lastCall[1](new Error('Lost'));
  [false, true].forEach(setNetwork);
  expect(failed.listen).toHaveBeenCalledTimes(2);
  expect(working.listen).toHaveBeenCalledTimes(1);
});

describe('on a connection that carries nothing', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a feed fails in the end, and recovers by itself if its data comes', () => {
    const feed = {key: 'silent', listen: jest.fn(() => () => {})};
    const entry = () => useEntries.getState()['bea/silent'];
    watch('bea', feed);
    jest.advanceTimersByTime(TIMEOUT);
    expect(entry()).toEqual({error: expect.any(Error)});
    feed.listen.mock.lastCall[0](['late']);
    expect(entry()).toEqual({data: ['late']});
  });

  test('a write fails in the end', async () => {
    const {inTime} = jest.requireActual('../../src/services/feed');
    const write = inTime(new Promise(() => {}));
    jest.advanceTimersByTime(TIMEOUT);
    await expect(write).rejects.toThrow('No answer came.');
  });
});
