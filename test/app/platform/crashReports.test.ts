import {crashReportOptions} from '../../../src/platform/crashReports';

const options = crashReportOptions('https://key@sentry.example.ph/1');
const sent = value =>
  options.beforeSend({exception: {values: [{value}]}}).exception.values[0].value;

test.each([
  ['No account for ana.reyes+1@example.ph', 'No account for [email]'],
  ['Bad number 0917 123 4567', 'Bad number [number]'],
  ['Bad number +63 (0)917-123-4567', 'Bad number [number]'],
  ['Wrong door code 4821', 'Wrong door code [number]'],
  ['No city at 14.5547, 121.0244', 'No city at [number], [number]'],
  ['No match for "Unit 4B, Acacia Tower"', 'No match for [text]'],
  ["No match for 'Ana Reyes'", 'No match for [text]'],
  ['Unhandled {"text":"Nasa gate na ako"} here', 'Unhandled [data] here'],
  ['Unable to open https://maps.apple.com/?daddr=Acacia%20Tower', 'Unable to open [link]'],
  ['Unable to open ginhawa://invite/ABCDEFGH', 'Unable to open [link]'],
])('%j is reported as %j', (text, scrubbed) => {
  expect(sent(text)).toBe(scrubbed);
  expect(options.beforeSend({message: text}).message).toBe(scrubbed);
});

test.each([
  "Cannot read property 'total' of undefined",
  "Couldn't find a screen, and it isn't loading",
  'Request failed with status 503',
])('%j is reported as it is', text => {
  expect(sent(text)).toBe(text);
});

test('a text long enough to be a photo is left out whole', () => {
  expect(sent('/9j/' + 'A'.repeat(400_000))).toBe('[data]');
});

test('a report keeps the stack and the kind of device, and nothing about the person', () => {
  const error = {type: 'TypeError', value: 'Broken', stacktrace: {frames: [{lineno: 12345}]}};
  const report = options.beforeSend({
    release: '1.0',
    exception: {values: [error]},
    user: {id: 'ana', ip_address: '203.0.113.5'},
    request: {
      url: 'https://app.example.ph/invite/ABCDEFGH',
      headers: {'User-Agent': 'Safari', Referer: 'https://pay.example.ph/1'},
    },
    transaction: '/booking/abc',
    extra: {address: 'Acacia Tower'},
    breadcrumbs: [{category: 'touch', message: 'Call Ana R.'}],
    contexts: {
      os: {name: 'iOS'},
      device: {name: "Ana's iPhone", model: 'iPhone15,2'},
      state: {notes: 'Blue gate'},
    },
  });
  expect(report).toEqual({
    release: '1.0',
    exception: {values: [error]},
    request: {headers: {'User-Agent': 'Safari'}},
    contexts: {os: {name: 'iOS'}, device: {model: 'iPhone15,2'}},
  });
});

test('native crashes, which skip the scrubber, carry no breadcrumbs or personal data', () => {
  expect(options).toMatchObject({maxBreadcrumbs: 0, sendDefaultPii: false});
});
