import {render, screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {NotSetUp} from '../../../src/config/NotSetUp';
import {readSettings, settingsSchema} from '../../../src/config/settings';

const REQUIRED = {
  GINHAWA_APP_FIREBASE_API_KEY: 'key',
  GINHAWA_APP_FIREBASE_PROJECT_ID: 'project',
  GINHAWA_APP_FIREBASE_APP_ID: 'app',
  GINHAWA_APP_WEB_URL: 'https://app.example.ph',
};

test.each(['https://app.example.ph', ' https://app.example.ph/ '])(
  'the web address %j ends in one slash',
  url => {
    expect(readSettings({...REQUIRED, GINHAWA_APP_WEB_URL: url}).settings).toEqual({
      firebase: {apiKey: 'key', projectId: 'project', appId: 'app'},
      webUrl: 'https://app.example.ph/',
    });
  },
);

test.each([
  ['GINHAWA_APP_WEB_URL', 'app.example.ph'],
  ['GINHAWA_APP_WEB_URL', 'https://example.ph/app'],
  ['GINHAWA_APP_TILE_URL', 'https://tiles.example.ph'],
  ['GINHAWA_APP_SENTRY_DSN', 'key'],
])('%s=%s is named as faulty', (name, value) => {
  expect(readSettings({...REQUIRED, [name]: value})).toEqual({faulty: [name]});
});

test('an app built with no settings names each one that it needs', () => {
  render(<NotSetUp faulty={readSettings({}).faulty} />);
  expect(screen.getByRole('heading')).toHaveTextContent('Ginhawa is not set up yet');
  expect(screen.getByText(Object.keys(REQUIRED).join(' '))).toBeOnTheScreen();
});

test('.env.example lists every setting that the app reads', () => {
  const listed = readFileSync('.env.example', 'utf8').match(/^GINHAWA_APP_\w+/gm);
  expect(listed).toEqual(Object.keys(settingsSchema.in.shape));
});
