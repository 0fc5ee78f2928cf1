import {initializeApp} from 'firebase-admin/app';
import {getFirestore} from 'firebase-admin/firestore';
import {LAUNCH_CATALOGUE} from '../../domain/catalogue';
import {chatPaths} from '../../domain/model/chat';
import {paths} from '../../domain/paths';
import {DAY} from '../../domain/time';
import {PROJECT_ID, type StackPorts} from '../stack/ports';
import {standInsOn} from '../standIns/onStack';
import {addCustomer, addPro, addStaff, HOME} from './people';
import {SAMPLE_PROS} from './pros';
import {staffWork} from './staffWork';
import {createStage} from './stage';
import {CUBAO, HISTORIES, KAPITOLYO, OFFICE, thisWeek} from './stories';

/** Fills empty emulators with a small marketplace, dated from today. */
export async function loadSampleData(ports: StackPorts): Promise<void> {
  const app = initializeApp({projectId: PROJECT_ID}, 'sample');
  const db = getFirestore(app);
  const standIns = standInsOn(db, ports);
  const present = await standIns.clock.now();
  const newStage = () => createStage(app, standIns, present);
  const {server} = newStage();
  const unverified = {verified: false, healthCheckExpiresAt: null, homeLat: null, homeLng: null};

  await Promise.all([
    ...LAUNCH_CATALOGUE.map(category => db.doc(paths.category(category.id)).set(category)),
    ...SAMPLE_PROS.map(({id, details}) => addPro(server, id, details)),
    addPro(server, 'joy', {name: 'Joy Abad', categoryIds: ['nails'], portrait: 13, ...unverified}),
    addStaff(server, 'tess', {name: 'Tess Navarro'}),
    addCustomer(server, 'bea', {
      name: 'Bea Santos',
      phone: '+639175550101',
      addresses: [HOME, OFFICE],
    }),
    addCustomer(server, 'nico', {name: 'Nico Garcia', addresses: []}),
    addCustomer(server, 'carmen', {name: 'Carmen Tolentino', addresses: [KAPITOLYO]}),
    addCustomer(server, 'ana', {name: 'Ana Cruz', addresses: [KAPITOLYO]}),
    addCustomer(server, 'miguel', {name: 'Miguel Tan', addresses: [CUBAO]}),
  ]);
  await Promise.all(HISTORIES.map(story => story(newStage())));
  await thisWeek(newStage());
  await staffWork(newStage());
  await server.runDue();

  // Old news has been read.
  const mark = {upTo: present - DAY};
  const users = await db.collection('users').listDocuments();
  await Promise.all(users.map(({id}) => db.doc(chatPaths.readMark(id, 'inbox')).set(mark)));
}
