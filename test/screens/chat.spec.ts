import {addSampleChat} from '../../dev/sample/chats';
import {paths} from '../../domain/paths';
import {at} from '../support/browser';
import {sendPhoto, sendText, WITH_MICROPHONE} from '../support/chatSteps';
import {scene} from '../support/photographs';

scene('a chat from its first message to its close', async ({world, open, shoot}) => {
  const [bea, liza] = await Promise.all([world.customer(), world.pro()]);
  const bookingId = await world.assigned(bea);
  const page = await open('bea', {path: `booking/${bookingId}`});
  const {t} = page;
  await page.press(t('chat.open'));
  await page.sees(t('chat.empty'));
  await shoot(page, 'chat-empty');

  await page.press(t('common.back'));
  await addSampleChat(world.db, bookingId);
  await page.sees(/Salamat po!/);
  await shoot(page, 'chat-toast');
  await world.pass(5);
  await liza.call('chat', 'ring', {bookingId, callId: 'missed'});
  await liza.call('chat', 'hangUp', {callId: 'missed'});
  await page.sees(/You missed|May tawag/);
  await page.goto(`/booking/${bookingId}/chat`);
  await page.press(/Salamat po!/);
  await shoot(page, 'chat');
  await page.press(t('chat.report.open'));
  await shoot(page, 'chat-report');
  await page.press(t('common.close'));

  await page.context().setOffline(true);
  await sendPhoto(page);
  await sendText(page, 'Take the second lift to 12F');
  await page
    .field(t('chat.message'))
    .fill('The doorbell is broken, so please knock loudly or call me from the lobby.');
  await shoot(page, 'chat-offline');
  await page.field(t('chat.message')).clear();
  await world.db
    .doc(paths.booking(bookingId))
    .update({providerId: (await world.pro('jun')).id, providerName: 'Jun R.'});
  await page.context().setOffline(false);
  await page.sees('Jun R.');
  await page.seesNo(t('chat.pending'));
  await shoot(page, 'chat-failed');
  await page.press(t('chat.failed'));
  await page.sees(t('chat.sent', {time: ''}));
  await bea.call('bookings', 'cancel', {bookingId});
  await page.press(/^(Money returned|Naibalik ang pera)/);
  await page.press(t('chat.read'));
  await page.sees(t('chat.failedClosed'));
  await shoot(page, 'chat-closed');
});

scene('the inbox', async ({world, open, shoot}) => {
  const [bea] = await Promise.all([world.customer(), world.pro()]);
  const empty = await open('liza', {path: 'inbox'});
  await empty.sees(empty.t('chat.inbox.empty'));
  await shoot(empty, 'inbox-empty');

  const bookingId = await world.assigned(bea);
  await world.goTo('Fri 18:00');
  await world.goTo('Sat 07:00');
  await world.db.doc('users/bea/readMarks/inbox').set({upTo: at('Sat 08:00')});
  await world.finish(bookingId);
  const page = await open('bea', {path: 'inbox'});
  await page.sees(new RegExp(`^${page.t('chat.inbox.new')}$`));
  await shoot(page, 'inbox');
});

scene('a call in each of its states', async ({world, open, shoot}) => {
  const [bea, carlo] = await Promise.all([world.customer(), world.customer('carlo'), world.pro()]);
  const path = `booking/${await world.assigned(bea)}`;
  const carlosJob = await world.assigned(carlo, {scheduledAt: at('Mon 10:00')});
  const [page, pro] = await Promise.all([
    open('bea', {path, permissions: []}),
    open('liza', WITH_MICROPHONE),
  ]);
  const {t} = page;
  async function shootOn(words, name) {
    await page.sees(t(`chat.call.${words}`));
    await shoot(page, `call-${name}`);
  }

  await page.press(t('chat.call.start'));
  await shootOn('ending.microphoneRefused', 'microphone');
  await page.context().grantPermissions(WITH_MICROPHONE.permissions);

  await carlo.call('chat', 'ring', {bookingId: carlosJob, callId: 'carlos'});
  await page.press(t('chat.call.again'));
  await shootOn('ending.busy', 'busy');
  await pro.sees(t('chat.call.incoming'));
  await shoot(pro, 'call-incoming');
  await carlo.call('chat', 'hangUp', {callId: 'carlos'});
  await pro.seesNo(t('chat.call.incoming'));

  await page.press(t('chat.call.again'));
  await shootOn('phase.ringing', 'ringing');
  await pro.press(t('chat.call.accept'));
  await page.press(t('chat.call.mute'));
  await shootOn('phase.connected', 'connected');
});
