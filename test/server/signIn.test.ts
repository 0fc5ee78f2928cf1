import {getAuth} from 'firebase-admin/auth';
import {readContact} from '../../domain/contact';
import {paths} from '../../domain/paths';
import {CODES_FROM_A_USER, CODES_FROM_AN_ADDRESS} from '../../domain/signIn';
import {wholeDatabase} from '../support/database';
import {freshWorld} from '../support/serverWorld';
import {codeSentTo} from '../support/signIn';

const world = freshWorld();
const PHONE = '+639171234567';
const EMAIL = 'nico@ginhawa.example';

const typed = value => ({kind: value.includes('@') ? 'email' : 'phone', value});
const call = async (action, input, caller = {}) =>
  (await world.server.call('accounts', {action, input}, {session: null, ip: 'home', ...caller}))
    .result;
const send = (to, {language = 'en', ...caller} = {}) =>
  call('sendSignInCode', {...typed(to), language}, caller);
const guess = (to, code, more = {}) =>
  call('signInWithCode', {...typed(to), code, language: 'en', ...more});
const askForCode = to => send(to).then(() => codeSentTo(world, to));
const another = (code, step = 1) => String((Number(code) + step) % 1e6).padStart(6, '0');
const userOf = ({token}) =>
  world.get(paths.user(JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid));
const signIn = async (to, more = {}) => userOf(await guess(to, await askForCode(to), more));
const sessionNow = uid => ({session: {uid, authTime: Math.floor(Date.now() / 1000)}});
const enter = caller => call('enter', {language: 'en'}, caller);
const passwordOf = async uid =>
  (await getAuth(world.app).getUser(uid)).passwordHash.split('password=')[1];
const outcomes = async calls =>
  (await Promise.allSettled(calls)).map(({reason}) => reason?.code ?? 'signedIn');

async function register(email, more = {}) {
  const {uid} = await getAuth(world.app).createUser({email, password: 'first password', ...more});
  const caller = sessionNow(uid);
  await enter(caller);
  return {uid, caller};
}

async function prove(person, to, more = {}) {
  await person.call('accounts', 'sendContactCode', typed(to));
  return person.call('accounts', 'saveContact', {
    ...typed(to),
    code: await codeSentTo(world, to),
    ...more,
  });
}

describe('a code', () => {
  test('signs one number in to one customer account, however it is typed', async () => {
    const first = await signIn('0917 123 4567');
    expect(first).toMatchObject({role: 'customer', phone: PHONE, name: ''});
    expect((await signIn('+63 (0)917-123-4567')).id).toBe(first.id);
  });

  test('comes in the language that was asked for, and is stored nowhere as it is', async () => {
    await send(EMAIL, {language: 'fil'});
    const code = await codeSentTo(world, EMAIL);
    expect(await world.inbox()).toMatchObject([{subject: `Ang Ginhawa code mo: ${code}`}]);
    expect(JSON.stringify(await wholeDatabase(world.db))).not.toMatch(
      new RegExp(`\\b${code}\\b|nico`),
    );
  });

  test('allows five tries, after which even the right one is refused', async () => {
    const code = await askForCode(PHONE);
    for (const left of [4, 3, 2, 1])
      await expect(guess(PHONE, another(code))).toBeRefused('codeWrong', {left});
    await expect(guess(PHONE, another(code))).toBeRefused('codeLocked');
    await expect(guess(PHONE, code)).toBeRefused('codeLocked');
    await expect(send(PHONE)).toBeRefused('resendTooSoon', {seconds: 60});
  });

  test('lasts five minutes', async () => {
    const codes = [await askForCode(PHONE), await askForCode(EMAIL)];
    await world.pass(4.99);
    expect(await userOf(await guess(PHONE, codes[0]))).toMatchObject({phone: PHONE});
    await world.pass(0.01);
    await expect(guess(EMAIL, codes[1])).toBeRefused('codeExpired');
  });

  test('works once, even when it is sent twice at the same moment', async () => {
    const code = await askForCode(PHONE);
    expect((await outcomes([guess(PHONE, code), guess(PHONE, code)])).sort()).toEqual([
      'codeExpired',
      'signedIn',
    ]);
    await expect(guess(PHONE, code)).toBeRefused('codeExpired');
  });

  test('gives guesses made at once no more tries than guesses made in turn', async () => {
    const code = await askForCode(PHONE);
    const answers = await outcomes(
      [1, 2, 3, 4, 5, 6, 7].map(step => guess(PHONE, another(code, step))),
    );
    // A guess that lost every race was never judged, and leaves its try.
    while (!answers.includes('codeLocked'))
      answers.push(...(await outcomes([guess(PHONE, another(code))])));
    expect(answers.filter(answer => answer === 'codeWrong')).toHaveLength(4);
    await expect(guess(PHONE, code)).toBeRefused('codeLocked');
  });

  test('is not sent again within a minute, and a later one has fresh tries', async () => {
    const first = await send(PHONE);
    await outcomes([guess(PHONE, another(await codeSentTo(world, PHONE)))]);
    await world.pass(0.9);
    expect(await send(PHONE)).toEqual(first);
    expect(await world.inbox()).toHaveLength(1);
    await world.pass(0.1);
    await expect(guess(PHONE, another(await askForCode(PHONE)))).toBeRefused('codeWrong', {
      left: 4,
    });
  });

  test('goes to one recipient at most five times an hour, whoever asks', async () => {
    for (const ip of 'abcde') {
      await send(PHONE, {ip});
      await world.pass(1);
    }
    await expect(send('0917 123 4567')).toBeRefused('tooOften', {minutes: 55});
    await world.pass(55);
    await send(PHONE);
    expect(await world.inbox()).toHaveLength(6);
  });

  test('is capped for each caller, signed in or not', async () => {
    const bea = await world.customer();
    const callers = [
      [send, CODES_FROM_AN_ADDRESS],
      [to => bea.call('accounts', 'sendContactCode', typed(`bea.${to}`)), CODES_FROM_A_USER],
    ];
    for (const [ask, {count}] of callers) {
      for (let n = 0; n < count; n++) await ask(`${n}@ginhawa.example`);
      await expect(ask(EMAIL)).toBeRefused('tooOften');
    }
    expect(await send(EMAIL, {ip: 'elsewhere'})).toMatchObject({contact: typed(EMAIL)});
  });

  test('is answered alike whether or not there is such an account', async () => {
    const {email} = await world.customer();
    expect({...(await send(email)), contact: null}).toEqual({
      ...(await send(EMAIL)),
      contact: null,
    });
    for (const to of [email, EMAIL]) {
      await expect(guess(to, another(await codeSentTo(world, to)))).toBeRefused('codeWrong', {
        left: 4,
      });
    }
  });

  test('that could not be sent says so, and can be asked for again at once', async () => {
    const {sms} = world.ports;
    world.ports.sms = {send: () => Promise.reject(new Error('Down'))};
    await expect(send(PHONE)).toBeRefused('notDelivered');
    world.ports.sms = sms;
    expect(await signIn(PHONE)).toMatchObject({phone: PHONE});
  });

  test('is refused, with nothing stored, for a bad address or a way that is not set up', async () => {
    await expect(send('02 8123 4567')).toBeRefused('badPhone');
    await expect(send('nico@ginhawa')).toBeRefused('badEmail');
    world.ports.sms = undefined;
    await expect(send(PHONE)).toBeRefused('notSetUp');
    expect(await call('hello', {})).toMatchObject({sms: false, mail: true});
    expect((await world.db.listCollections()).map(({id}) => id)).toEqual(['categories']);
  });
});

describe('proving an e-mail while signed out', () => {
  test('ends the password, phone and sign-ins of whoever had registered it', async () => {
    const squatter = await register(EMAIL, {phoneNumber: PHONE});
    expect(await signIn(EMAIL)).toMatchObject({id: squatter.uid, emailProved: true, phone: null});
    await expect(enter(squatter.caller)).toBeRefused('signedOut');
    expect(await enter(sessionNow(squatter.uid))).toEqual({role: 'customer'});
    expect(await passwordOf(squatter.uid)).not.toBe('first password');
    expect((await signIn(PHONE)).id).not.toBe(squatter.uid);
  });

  test('ends nothing once its owner has confirmed it', async () => {
    const {uid, caller} = await register(EMAIL);
    await prove(world.as(uid), EMAIL);
    await prove(world.as(uid), PHONE);
    expect(await signIn(EMAIL)).toMatchObject({id: uid, phone: PHONE});
    expect(await enter(caller)).toEqual({role: 'customer'});
    expect(await passwordOf(uid)).toBe('first password');
  });

  test('with a new password ends the other sign-ins and keeps the phone', async () => {
    const bea = await world.customer('bea', {phone: PHONE});
    const earlier = sessionNow('bea');
    await expect(guess(bea.email, await askForCode(bea.email), {password: 'short'})).toBeRefused(
      'badInput',
    );
    expect(await signIn(bea.email, {password: 'second password'})).toMatchObject({phone: PHONE});
    expect(await passwordOf('bea')).toBe('second password');
    await expect(enter(earlier)).toBeRefused('signedOut');
  });

  test('never leads into an account that gave the address only to Firebase', async () => {
    const other = await signIn(PHONE);
    await getAuth(world.app).updateUser(other.id, {email: EMAIL, password: 'first password'});
    expect((await signIn(EMAIL)).id).not.toBe(other.id);
  });
});

describe('changing a phone or an e-mail', () => {
  test('moves the sign-in to the new one, and frees the old', async () => {
    const bea = await world.customer('bea', {phone: '+639181112222'});
    await prove(bea, PHONE);
    await prove(bea, ' Nico@Ginhawa.Example ');
    expect([(await signIn(PHONE)).id, (await signIn(EMAIL)).id]).toEqual(['bea', 'bea']);
    expect([(await signIn('0918 111 2222')).id, (await signIn(bea.email)).id]).not.toContain('bea');
  });

  test("is refused for another account's, but only after the code has proved it", async () => {
    const [bea] = await Promise.all([world.customer(), world.customer('ana', {phone: PHONE})]);
    await expect(prove(bea, PHONE)).toBeRefused('contactTaken');
    expect(await world.inbox()).toHaveLength(1);
  });

  test('takes only a code that this user asked for', async () => {
    const [bea, ana] = await Promise.all([world.customer(), world.customer('ana')]);
    await bea.call('accounts', 'sendContactCode', typed(PHONE));
    const code = await codeSentTo(world, PHONE);
    await expect(ana.call('accounts', 'saveContact', {...typed(PHONE), code})).toBeRefused(
      'codeExpired',
    );
    await expect(guess(PHONE, code)).toBeRefused('codeExpired');
  });

  test('adds no phone to an account whose e-mail may still be taken over', async () => {
    const {uid} = await register(EMAIL);
    await expect(prove(world.as(uid), PHONE)).toBeRefused('confirmEmailFirst');
  });
});

describe('an invitation', () => {
  let invite;
  beforeEach(async () => {
    const tess = await world.staff();
    invite = (contact, role, more = {}) => tess.call('staff', 'invite', {contact, role, ...more});
  });
  const waiting = () => world.rows(world.db.collection('invitations'));

  test('is told to a pro, who joins with its categories by proving the number', async () => {
    await invite('0917 123 4567', 'pro', {categoryIds: ['nails'], gender: 'woman'});
    expect(await world.inbox()).toMatchObject([
      {to: PHONE, text: expect.stringContaining('https://ginhawa.example/')},
    ]);
    const {id, role} = await signIn(PHONE);
    expect(role).toBe('pro');
    expect((await getAuth(world.app).getUser(id)).customClaims).toEqual({role});
    expect(await world.get(paths.provider(id))).toMatchObject({
      categoryIds: ['nails'],
      gender: 'woman',
      verified: false,
    });
    expect([await world.find(paths.customer(id)), await waiting()]).toEqual([null, []]);
  });

  test('is not given to someone who registered the address without proving it', async () => {
    await invite(EMAIL, 'staff');
    const squatter = await register(EMAIL, {emailVerified: true});
    expect(await enter(squatter.caller)).toEqual({role: 'customer'});
    expect(await signIn(EMAIL)).toMatchObject({role: 'staff'});
    await expect(enter(squatter.caller)).toBeRefused('signedOut');
  });

  test('outlasts the deletion of an account that never proved the address', async () => {
    await invite(EMAIL, 'staff');
    await call('deleteAccount', {}, (await register(EMAIL)).caller);
    expect(await waiting()).toMatchObject([{contact: readContact(EMAIL)}]);
  });

  test('changes the role of a customer who has never booked, keeping their name', async () => {
    const bea = await world.customer();
    await invite(bea.email, 'pro');
    expect(await enter(sessionNow('bea'))).toEqual({role: 'pro'});
    expect(await world.get(paths.proCard('bea'))).toMatchObject({name: 'Bea S.'});
  });

  test('leaves alone a customer who has booked, before it was made or since', async () => {
    const [bea, ana] = await Promise.all([world.customer(), world.customer('ana')]);
    await invite(ana.email, 'pro');
    await Promise.all([world.submit(bea), world.submit(ana)]);
    await expect(invite(bea.email, 'pro')).toBeRefused('inviteeHasBooked');
    expect(await enter(sessionNow('ana'))).toEqual({role: 'customer'});
  });

  test('gives nothing once it is withdrawn', async () => {
    await invite(EMAIL, 'staff');
    const [{id}] = await waiting();
    await world.as('tess').call('staff', 'withdrawInvitation', {invitationId: id});
    expect(await signIn(EMAIL)).toMatchObject({role: 'customer'});
  });
});
