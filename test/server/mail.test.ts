import {simpleParser} from 'mailparser';
import {once} from 'node:events';
import {generate} from 'selfsigned';
import {SMTPServer} from 'smtp-server';
import {composeMail} from '../../functions/src/mail/compose';
import {portsFromSettings} from '../../functions/src/settings';

const HOST = '127.0.0.1';
const NASTY = '<img src=x onerror="alert(1)"> & Niño';
const MAIL = composeMail({
  key: 'receipt-1',
  to: 'bea@ginhawa.example',
  language: 'en',
  subject: 'Paid ₱1,200.00\r\nBcc: ana@ginhawa.example',
  heading: NASTY,
  paragraphs: [NASTY],
  rows: [{label: NASTY, value: NASTY}],
  button: {label: NASTY, url: 'https://ginhawa.example/"><img src=x>'},
});

let certificate, server, received, logins;
beforeAll(async () => {
  certificate = await generate([{name: 'commonName', value: HOST}], {
    algorithm: 'sha256',
    extensions: [{name: 'subjectAltName', altNames: [{type: 7, ip: HOST}]}],
  });
});
afterEach(async () => {
  jest.restoreAllMocks();
  if (server) await new Promise(closed => server.close(closed));
  server = null;
});

function portsWith(settings) {
  jest.replaceProperty(process, 'env', {SERVER_SECRETS: '{}', ...settings});
  return portsFromSettings();
}

/** The production mail service, pointed by its settings at an SMTP server on loopback. */
async function mailTo(options = {}, settings = {}) {
  [received, logins] = [[], []];
  server = new SMTPServer({
    key: certificate.private,
    cert: certificate.cert,
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth({username, password}, _session, done) {
      logins.push(username);
      done(password === 'right' ? null : new Error('Wrong password'), {user: username});
    },
    async onData(stream, {secure, envelope}, done) {
      received.push({
        secure,
        recipients: envelope.rcptTo.map(({address}) => address),
        ...(await simpleParser(stream)),
      });
      done();
    },
    ...options,
  });
  // A client that rejects the certificate hangs up mid-handshake.
  server.on('error', () => {});
  await once(server.listen(0, HOST), 'listening');
  return portsWith({
    SMTP_HOST: HOST,
    SMTP_PORT: String(server.server.address().port),
    SMTP_FROM: 'hello@ginhawa.example',
    SMTP_USER: 'ginhawa',
    SMTP_CA: certificate.cert,
    SERVER_SECRETS: '{"smtpPassword": "right"}',
    ...settings,
  }).mail;
}

test("branded mail arrives over TLS, with users' text still text", async () => {
  await (await mailTo()).send(MAIL);
  expect(received).toMatchObject([
    {
      secure: true,
      recipients: ['bea@ginhawa.example'],
      from: {value: [{name: 'Ginhawa', address: 'hello@ginhawa.example'}]},
      subject: 'Paid ₱1,200.00 Bcc: ana@ginhawa.example',
      text: expect.stringContaining(NASTY),
      html: expect.stringContaining('>Ginhawa<'),
    },
  ]);
  expect(received[0].html).not.toContain('<img');
});

test('a mail that is sent again keeps its message id', async () => {
  const mail = await mailTo();
  for (const key of ['a', 'a', 'b']) await mail.send({...MAIL, key});
  const [first, again, other] = received.map(({messageId}) => messageId);
  expect(again).toBe(first);
  expect(other).not.toBe(first);
});

test.each([
  ['offers no TLS', {disabledCommands: ['STARTTLS']}, {}, /STARTTLS/],
  ['has a certificate that is not trusted', {}, {SMTP_CA: ''}, /certificate/],
])(
  'a server that %s gets neither the password nor the mail',
  async (_name, options, settings, error) => {
    await expect((await mailTo(options, settings)).send(MAIL)).rejects.toThrow(error);
    expect([logins, received]).toEqual([[], []]);
  },
);

test('a refused password fails the send', async () => {
  const mail = await mailTo({}, {SERVER_SECRETS: '{"smtpPassword": "wrong"}'});
  await expect(mail.send(MAIL)).rejects.toMatchObject({code: 'EAUTH'});
});

describe('settings', () => {
  test('can all be left out', () => {
    expect(portsWith({})).toEqual({});
  });

  test.each(['https://app.example.ph', 'https://app.example.ph/', ' https://App.Example.ph// '])(
    'make %j end in one slash',
    WEB_URL => {
      expect(portsWith({WEB_URL})).toEqual({webUrl: 'https://app.example.ph/'});
    },
  );

  test('give TURN its addresses and its secret', () => {
    const {turn} = portsWith({
      TURN_URLS: 'turn:a.example, turns:b.example',
      SERVER_SECRETS: '{"turnSecret": "s"}',
    });
    expect(turn).toEqual({urls: ['turn:a.example', 'turns:b.example'], secret: 's'});
  });

  test('that are half given name what is missing', () => {
    expect(() => portsWith({SMTP_HOST: HOST})).toThrow('SMTP_FROM');
    expect(() => portsWith({TURN_URLS: 'turn:a.example'})).toThrow('turnSecret');
  });
});
