/** What server tests and browser tests share: people, jobs, the clock and the gateway's ledger. */
import {LAUNCH_CATALOGUE} from '../../domain/catalogue';
import {paths} from '../../domain/paths';
import {jobsOn} from '../../dev/sample/jobs';
import {actAs, addCustomer, addPro, addStaff} from '../../dev/sample/people';

/** A Manila time in the week that tests start in: `at('Sat 10:00')`, or `at('2027-02-01 10:00')`. */
export function at(text) {
  const [day, time] = text.split(' ');
  const offset = ['Fri', 'Sat', 'Sun', 'Mon', 'Tue', 'Wed', 'Thu'].indexOf(day);
  const date = offset < 0 ? day : `2027-01-${String(8 + offset).padStart(2, '0')}`;
  return Date.parse(`${date}T${time}:00+08:00`);
}

export const START = at('Fri 08:00');

export async function emptyProject(projectId) {
  const {FIRESTORE_EMULATOR_HOST: firestore, FIREBASE_AUTH_EMULATOR_HOST: auth} = process.env;
  for (const url of [
    `http://${firestore}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    `http://${auth}/emulator/v1/projects/${projectId}/accounts`,
  ]) {
    const response = await fetch(url, {method: 'DELETE'});
    if (!response.ok) throw new Error(`Could not empty the emulators: ${await response.text()}`);
  }
}

export function worldOf({server, db, gateway, clock, inbox}) {
  const rows = async query => (await query.get()).docs.map(doc => doc.data());
  const jobs = jobsOn(server, gateway, clock.set);

  async function goTo(time) {
    await clock.set(typeof time === 'string' ? at(time) : time);
    await server.runDue();
  }

  return {
    ...{server, db, gateway, clock, inbox, rows},
    ...jobs,
    as: id => actAs(server, id),
    customer: (id = 'bea', details = {}) =>
      addCustomer(server, id, {name: 'Bea Santos', ...details}),
    pro: (id = 'liza', details = {}) => addPro(server, id, {name: 'Liza Mendoza', ...details}),
    staff: (id = 'tess', details = {}) => addStaff(server, id, {name: 'Tess Navarro', ...details}),
    loadCatalogue: () =>
      Promise.all(
        LAUNCH_CATALOGUE.map(category => db.doc(paths.category(category.id)).set(category)),
      ),
    /** Changes a variant or an add-on in the catalogue. */
    async editCatalogue(categoryId, id, fields) {
      const category = await jobs.get(paths.category(categoryId));
      Object.assign(
        [...category.variants, ...category.addOns].find(part => part.id === id),
        fields,
      );
      await db.doc(paths.category(categoryId)).set(category);
    },

    /** Moves the clock, and sweeps. `clock.set` moves it without a sweep. */
    goTo,
    pass: async minutes => goTo((await clock.now()) + minutes * 60_000),

    payments: async bookingId =>
      Promise.all(
        (await jobs.booking(bookingId)).paymentIds.map(id => jobs.get(paths.payment(id))),
      ),
    /** Those that have ended, and then those still open. */
    offersTo: async proId => [
      ...(await rows(db.collection('offers').where('providerId', '==', proId))),
      ...(await jobs.get(paths.provider(proId))).offers,
    ],
    discountsOf: userId => rows(db.collection('discounts').where('userId', '==', userId)),
    openCases: () => rows(db.collection('cases').where('open', '==', true)),
    newsFor: async userId =>
      (await rows(db.collection(`users/${userId}/notifications`))).map(({kind}) => kind).sort(),
    /** The gateway's own record of money moved: `['capture 120000', 'refund 120000']`. */
    moves: async () =>
      (await gateway.entries())
        .sort((a, b) => a.createdAt - b.createdAt)
        .flatMap(({moves}) => moves.map(({type, amount}) => `${type} ${amount}`)),
  };
}
