/** Starts index.js as a phone does, and acts as its owner and its operating system. */
import {forgetDocuments, serverIdle, signIn} from '../firebase';
// The app signs out before it is unmounted, which empties its stores for the next test.
import '@testing-library/react-native/dont-cleanup-after-each';

import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Sentry from '@sentry/react-native';
import {act, cleanupAsync, fireEvent, render, screen, within} from '@testing-library/react-native';
import {AppRegistry, AppState, DeviceEventEmitter, Dimensions, Linking, Modal} from 'react-native';
import {ScreenStackItem} from 'react-native-screens';
import {useSession} from '../../../src/store/session';
import {useSignInDraft} from '../../../src/store/signInDraft';
import {createServerWorld} from '../../support/serverWorld';
import {START} from '../../support/world';
import {runOn} from '../device';

// Jest takes each module's iOS half, and this one's does nothing.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

/** A browser draws a string or a 0 wherever it stands, and a phone only inside Text. */
function strayText(node) {
  if (typeof node === 'string') return [node];
  return node?.type === 'Text' ? [] : (node?.children ?? []).flatMap(strayText);
}

/** Does something, and lets a second pass on the fake clock, drawing as it goes. */
export async function after(event) {
  await act(async () => void (await event()));
  for (let frame = 0; frame < 10; frame++) {
    await act(() => serverIdle().then(() => jest.advanceTimersByTimeAsync(100)));
  }
  expect(strayText(screen.toJSON())).toEqual([]);
}

const emit = (name, detail?) => after(() => DeviceEventEmitter.emit(name, detail));

export const sheets = () => screen.UNSAFE_queryAllByType(Modal);

/** What a finger can reach: the top sheet, or else the screen. */
export const front = () => (sheets().length > 0 ? within(sheets().at(-1)) : screen);

export const stackDepth = () => screen.UNSAFE_getAllByType(ScreenStackItem).length;

export const sees = text => expect(front().getAllByText(text)[0]).toBeOnTheScreen();

export async function tap(...names) {
  for (const name of names) {
    const target = front().queryAllByLabelText(name)[0] ?? front().getAllByText(name).at(-1);
    await after(() => fireEvent.press(target));
  }
}

export const type = (label, text) =>
  after(() => fireEvent.changeText(front().getByLabelText(label), text));

export const openLink = url => emit('url', {url});

export function moveTo(state) {
  AppState.currentState = state;
  return emit('change', state);
}

/** Android gives Back to the top modal, and to the app only when there is none. */
export const pressBack = () =>
  sheets().length > 0
    ? after(() => fireEvent(sheets().at(-1), 'requestClose'))
    : emit('hardwareBackPress');

/** Opens each path by its link, and looks for its words. */
export async function visit(screens) {
  for (const [path, words] of Object.entries(screens)) {
    await openLink(`ginhawa://${path}`);
    sees(words);
  }
}

export const world = {} as ReturnType<typeof createServerWorld>;

export const signInAs = person => after(() => signIn(world, person?.id ?? null));

let Root;

/** Opens the app, as someone who is already signed in or as nobody. */
export async function launch(person, link = null) {
  signIn(world, person?.id ?? null);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(link);
  render(<Root />);
  await after(() => {});
}

export async function closeApp() {
  await cleanupAsync();
  useSession.setState({known: false});
  useSignInDraft.setState({sent: null});
}

/** Gives each test of a file a fresh server. A test fails if the app warns or reports a crash. */
export function phoneWith(system) {
  beforeAll(() => {
    runOn(system);
    Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});
    jest.useFakeTimers({doNotFake: ['nextTick', 'queueMicrotask']});
    for (const source of [AppState, Linking]) {
      jest
        .mocked(source.addEventListener)
        .mockImplementation((name, listener) => DeviceEventEmitter.addListener(name, listener));
    }
    for (const level of ['warn', 'error'] as const) jest.spyOn(console, level).mockImplementation();
    const register = jest.spyOn(AppRegistry, 'registerComponent');
    require('../../../index');
    Root = register.mock.lastCall[1]();
  });

  beforeEach(async () => {
    runOn(system);
    jest.setSystemTime(START);
    AppState.currentState = 'active';
    forgetDocuments();
    await AsyncStorage.clear();
    await Object.assign(world, createServerWorld()).loadCatalogue();
  });

  afterEach(async () => {
    await signInAs(null);
    await closeApp();
    const complaints = [console.warn, console.error, Sentry.captureException];
    expect(complaints.flatMap(complain => jest.mocked(complain).mock.calls)).toEqual([]);
  });
}
