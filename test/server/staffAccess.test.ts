import {api} from '../../domain/api';
import {paths} from '../../domain/paths';
import {bootstrap, editOf} from '../support/consoleSteps';
import {freshWorld} from '../support/serverWorld';

const world = freshWorld();
const ACTIONS = Object.keys(api.staff);

const outcomesFor = async call =>
  Object.fromEntries(
    await Promise.all(
      ACTIONS.map(async name => [
        name,
        await call(name).then(
          () => 'done',
          ({code}) => code,
        ),
      ]),
    ),
  );
const all = outcome => Object.fromEntries(ACTIONS.map(name => [name, outcome]));
const invitations = () => world.rows(world.db.collection('invitations'));
const staffLeft = () =>
  world.rows(
    world.db.collection('users').where('role', '==', 'staff').where('deletedAt', '==', null),
  );

describe('every staff action', () => {
  test.each(['customer', 'pro'])('is refused for a %s', async role => {
    const person = await world[role]();
    expect(await outcomesFor(name => person.call('staff', name, {}))).toEqual(all('notAllowed'));
  });

  test('is refused for someone who is not signed in', async () => {
    const call = action => world.server.call('staff', {action, input: {}}, {session: null, ip: ''});
    expect(await outcomesFor(call)).toEqual(all('signedOut'));
  });

  test('is refused for a staff member from the moment they are removed', async () => {
    const [tess, paolo] = await Promise.all([world.staff(), world.staff('paolo')]);
    const call = name => paolo.call('staff', name, {});
    expect(await outcomesFor(call)).toEqual({...all('badInput'), failingWork: 'done'});
    await tess.call('staff', 'removeStaff', {userId: 'paolo'});
    expect(await outcomesFor(call)).toEqual(all('signedOut'));
  });
});

describe('removing staff', () => {
  test('never takes the last one, or anyone who is not staff', async () => {
    const [tess] = await Promise.all([world.staff(), world.customer()]);
    await expect(tess.call('staff', 'removeStaff', {userId: 'tess'})).toBeRefused('lastStaff');
    await expect(tess.call('staff', 'removeStaff', {userId: 'bea'})).toBeRefused('notFound');
  });

  test.each([2, 3])(
    'takes only one of two who remove each other at once, among %i',
    async count => {
      const [tess, paolo] = await Promise.all(
        ['tess', 'paolo', 'rica'].slice(0, count).map(id => world.staff(id)),
      );
      await Promise.allSettled([
        tess.call('staff', 'removeStaff', {userId: 'paolo'}),
        paolo.call('staff', 'removeStaff', {userId: 'tess'}),
      ]);
      expect(await staffLeft()).toHaveLength(count - 1);
    },
  );
});

test('an invitation is one for a number however typed, can be withdrawn, and is logged without it', async () => {
  const tess = await world.staff();
  const invite = contact =>
    tess.call('staff', 'invite', {role: 'pro', contact, categoryIds: ['nails']});
  await expect(invite('0917 555')).toBeRefused('badPhone');
  await invite('0917 555 0188');
  await expect(invite('+63 917-555-0188')).toBeRefused('alreadyInvited');
  const [invitation] = await invitations();
  expect(invitation).toMatchObject({
    role: 'pro',
    contact: {value: '+639175550188'},
    categoryIds: ['nails'],
  });

  await tess.call('staff', 'withdrawInvitation', {invitationId: invitation.id});
  expect(await invitations()).toEqual([]);
  const log = await world.rows(world.db.collection('staffLog'));
  expect(log.map(({action}) => action).sort()).toEqual(['invite', 'withdrawInvitation']);
  expect(JSON.stringify(log)).not.toContain('5550188');
});

describe('the bootstrap command', () => {
  test('adds only what is missing when it is run again, and invites nobody once there are staff', async () => {
    await bootstrap(world.projectId, ' Owner@Ginhawa.example');
    const first = await invitations();
    expect(first).toMatchObject([{role: 'staff', contact: {value: 'owner@ginhawa.example'}}]);
    expect(await bootstrap(world.projectId, 'owner@ginhawa.example')).toContain('already invited');

    const tess = await world.staff();
    await tess.call(
      'staff',
      'saveCategory',
      await editOf(world, 'nails', nails => (nails.active = false)),
    );
    await world.db.doc(paths.category('hair')).delete();
    expect(await bootstrap(world.projectId, 'other@ginhawa.example')).toContain('1 added, 6 left');
    expect(await world.get(paths.category('nails'))).toMatchObject({active: false, revision: 2});
    expect(await invitations()).toEqual(first);
  });

  test('names a contact that it cannot read, and writes nothing', async () => {
    await world.db.doc(paths.category('hair')).delete();
    await expect(bootstrap(world.projectId, 'owner@')).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringContaining('"owner@" is neither'),
    });
    expect(await world.find(paths.category('hair'))).toBeNull();
  });
});

test('an invitation that could be neither sent nor proved is refused, and not stored', async () => {
  const tess = await world.staff();
  world.ports.sms = undefined;
  await expect(tess.call('staff', 'invite', {role: 'pro', contact: '0917 555 0188'})).toBeRefused(
    'notSetUp',
  );
  expect(await invitations()).toEqual([]);
});
