// Stand-ins for every library with native code, loaded before each app test. They act as a phone
// on which everything is allowed; a test changes one answer with `mock…Once`.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  AndroidImportance: {HIGH: 4},
  default: {
    requestPermission: jest.fn(async () => ({authorizationStatus: 1})),
    createChannel: jest.fn(async ({id}) => id),
    displayNotification: jest.fn(async () => 'notification'),
  },
}));

jest.mock('@sentry/react-native', () => ({init: jest.fn(), captureException: jest.fn()}));

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  PositionError: {PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3},
  default: {
    requestAuthorization: jest.fn(async () => 'granted'),
    getCurrentPosition: jest.fn(found => found({coords: {latitude: 14.5547, longitude: 121.0244}})),
  },
}));

jest.mock('react-native-maps', () => {
  const React = require('react');
  class MapView extends React.Component {
    render() {
      return React.createElement('MapView', this.props);
    }
  }
  MapView.prototype.animateToRegion = jest.fn();
  return {__esModule: true, default: MapView, Marker: 'Marker'};
});

jest.mock('react-native-image-picker', () => {
  const pick = async () => ({assets: [{uri: 'file:///picked.jpg'}]});
  return {launchCamera: jest.fn(pick), launchImageLibrary: jest.fn(pick)};
});

// Every file is a 12-megapixel photo, whose JPEG grows with its pixels and its quality.
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: {JPEG: 'jpeg'},
  ImageManipulator: {
    manipulate: jest.fn(() => {
      const image = {
        width: 3000,
        height: 4000,
        release: jest.fn(),
        saveAsync: async ({compress}) => ({
          base64: '/9j/' + 'AAAA'.repeat((image.width * image.height * compress) / 8),
        }),
      };
      return {
        resize: size => Object.assign(image, size),
        renderAsync: async () => image,
        release: jest.fn(),
      };
    }),
  },
}));

jest.mock('expo-file-system', () => ({
  Paths: {cache: 'file:///cache'},
  File: jest.fn((folder, name) => ({
    uri: `${folder}/${name}`,
    create: jest.fn(),
    write: jest.fn(),
  })),
}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn(async () => {})}));

jest.mock('react-native-webrtc', () => ({
  permissions: {request: jest.fn(async () => true)},
  mediaDevices: {
    getUserMedia: jest.fn(async () => {
      const tracks = [{kind: 'audio', enabled: true}];
      return {getTracks: () => tracks, release: jest.fn()};
    }),
  },
  RTCPeerConnection: jest.fn(() =>
    Object.assign(new EventTarget(), {
      connectionState: 'new',
      addTrack: jest.fn(),
      createOffer: async () => ({type: 'offer', sdp: 'our offer'}),
      createAnswer: async () => ({type: 'answer', sdp: 'our answer'}),
      setLocalDescription: jest.fn(async () => {}),
      setRemoteDescription: jest.fn(async () => {}),
      addIceCandidate: jest.fn(async () => {}),
      close: jest.fn(),
    }),
  ),
}));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));

jest.mock('react-native-sound', () =>
  jest.fn((_file, _folder, loaded) => {
    Promise.resolve(null).then(loaded);
    return {play: jest.fn(ended => ended(true)), release: jest.fn()};
  }),
);
