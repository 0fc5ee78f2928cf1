import {SILENCE_PATIENCE} from '../../domain/model/call';
import {RING_LIFE} from '../../domain/policy';
import {expect, test} from '../support/browser';
import {WITH_MICROPHONE} from '../support/chatSteps';

let booking;

test.beforeEach(async ({world}) => {
  const [bea] = await Promise.all([world.customer(), world.pro()]);
  booking = {path: `booking/${await world.assigned(bea)}`, ...WITH_MICROPHONE};
});

/** Keeps hold of the page's connections and microphone tracks, to be looked at later. */
const observeMedia = page =>
  page.evaluate(() => {
    const media = (window.media = {connections: [], tracks: []});
    window.RTCPeerConnection = class extends RTCPeerConnection {
      constructor(configuration) {
        super(configuration);
        media.connections.push(this);
      }
    };
    const open = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async wanted => {
      const stream = await open(wanted);
      media.tracks.push(...stream.getTracks());
      return stream;
    };
  });

const microphones = page =>
  page.evaluate(() =>
    window.media.tracks.map(({readyState, enabled}) =>
      readyState === 'live' && !enabled ? 'muted' : readyState,
    ),
  );

async function hearsSound(page) {
  const received = () =>
    page.evaluate(async () => {
      const stats = [...(await window.media.connections.at(-1).getStats()).values()];
      return stats.find(({type, kind}) => type === 'inbound-rtp' && kind === 'audio') ?? {};
    });
  await page.sees(/^Connected$/);
  await expect.poll(async () => (await received()).bytesReceived ?? 0).toBeGreaterThan(1000);
  await expect.poll(async () => (await received()).totalAudioEnergy).toBeGreaterThan(0);
}

async function openBoth(open) {
  const pages = await Promise.all([open('bea', booking), open('liza', booking)]);
  await Promise.all(pages.map(observeMedia));
  return pages;
}

test('a call rings over an open sheet, carries sound both ways, and frees both microphones', async ({
  open,
}) => {
  const [customer, pro] = await openBoth(open);
  await customer.press('Get help');
  await customer.field('What happened?').fill('Half written');
  await pro.press('Call');
  await pro.sees('Ringing…');
  await customer.press('Accept');
  await Promise.all([hearsSound(customer), hearsSound(pro)]);
  await expect(pro.getByRole('timer').last()).toHaveText(/^0:(?!00)\d\d$/);

  await customer.press('Mute');
  expect(await microphones(customer)).toEqual(['muted']);
  expect(await microphones(pro)).toEqual(['live']);

  await customer.press('Hang up');
  expect(await microphones(customer)).toEqual(['ended']);
  await expect.poll(() => microphones(pro)).toEqual(['ended']);
  await expect(customer.field('What happened?')).toHaveValue('Half written');
});

test('two people who call at once are connected, and a call whose other end dies is ended', async ({
  world,
  open,
}) => {
  const [customer, pro] = await openBoth(open);
  await customer.clock.install();
  // Both must have dialled before either request reaches the server.
  const bothDialled = Promise.all([customer.sees('Calling…'), pro.sees('Calling…')]);
  for (const page of [customer, pro]) {
    await page.route('**/asia-southeast1/chat', route => bothDialled.then(() => route.continue()));
    await page.press('Call');
  }
  await Promise.all([hearsSound(customer), hearsSound(pro)]);

  await pro.close();
  await customer.sees(/reconnecting|connection was lost/);
  await customer.clock.fastForward(SILENCE_PATIENCE);
  await customer.sees('The connection was lost');
  expect(await microphones(customer)).toEqual(['ended']);
  await expect
    .poll(() => world.rows(world.db.collection('calls')))
    .toMatchObject([{ending: 'dropped', holding: []}]);
});

test('a call can be declined, and one that rings out leaves a line in the chat', async ({open}) => {
  const [customer, pro] = await openBoth(open);
  await customer.clock.install();
  await customer.press('Call');
  await pro.press('Decline');
  await customer.sees('They can’t talk right now');

  await customer.press('Call again');
  await customer.sees('Ringing…');
  await pro.sees('Calling you on Ginhawa');
  await customer.clock.fastForward(RING_LIFE);
  await customer.sees('No answer');
  expect(await microphones(customer)).toEqual(['ended', 'ended']);
  await pro.press('Chat (1 unread)');
  await pro.sees(/^Missed call/);
});

test('a refused microphone explains how to allow it, and nobody is rung', async ({world, open}) => {
  const customer = await open('bea', {...booking, permissions: []});
  await customer.press('Call');
  await customer.sees('allow the microphone, then call again');
  expect(await world.rows(world.db.collection('calls'))).toEqual([]);
});
