/** Makes accounts with the server's own code, and lets sample data and tests act as them. */
import type {ActionName, Input, Output, Subject} from '../../domain/api';
import type {Language} from '../../domain/language';
import {ratingFigures} from '../../domain/matching';
import type {Address} from '../../domain/model/address';
import {ARTS} from '../../domain/model/catalogue';
import type {Provider} from '../../domain/model/provider';
import type {Role} from '../../domain/model/user';
import {paths} from '../../domain/paths';
import {addDays, dayOf} from '../../domain/time';
import {ensureAccount} from '../../functions/src/accounts/create';
import type {Server} from '../../functions/src/server';
import {portrait} from './portraits';

export const SAMPLE_PASSWORD = 'ginhawa-sample';

export const HOME: Address = {
  id: 'home',
  label: 'Home',
  text: 'Unit 12F, Tower 2, Sampaguita Residences',
  notes: 'Register at the lobby',
  lat: 14.5652,
  lng: 121.0301,
  city: 'Makati',
  area: 'Poblacion',
  approximate: false,
};

export interface Person {
  id: string;
  email: string;
  call<S extends Subject, A extends ActionName<S>>(
    subject: S,
    action: A,
    input: Input<S, A>,
  ): Promise<Output<S, A>>;
}

interface Identity {
  name: string;
  language?: Language;
  phone?: string;
}

export const actAs = (server: Server, id: string): Person => ({
  id,
  email: `${id}@ginhawa.example`,
  async call<S extends Subject, A extends ActionName<S>>(
    subject: S,
    action: A,
    input: Input<S, A>,
  ) {
    const session = {uid: id, authTime: Math.ceil(Date.now() / 1000)};
    const {result} = await server.call(subject, {action, input}, {session, ip: id});
    return result as Output<S, A>;
  },
});

async function addPerson(server: Server, id: string, role: Role, identity: Identity) {
  const {name, language = 'en', phone: phoneNumber} = identity;
  const context = await server.context();
  const person = actAs(server, id);
  const {email} = person;
  await context.auth.createUser({uid: id, email, phoneNumber, password: SAMPLE_PASSWORD});
  await ensureAccount(context, id, {role, language});
  await context.db.doc(paths.user(id)).update({name, emailProved: true});
  return person;
}

export const addStaff = (server: Server, id: string, identity: Identity): Promise<Person> =>
  addPerson(server, id, 'staff', identity);

export async function addCustomer(
  server: Server,
  id: string,
  {addresses = [HOME], ...identity}: Identity & {addresses?: Address[]},
): Promise<Person> {
  const {db} = await server.context();
  await Promise.all(addresses.map(address => db.doc(paths.address(id, address.id)).set(address)));
  return addPerson(server, id, 'customer', identity);
}

export type ProDetails = Identity &
  Partial<Provider> & {portrait?: number; rating?: [average: number, count: number]};

/** A pro as they stand once staff have verified them. */
export async function addPro(server: Server, id: string, details: ProDetails): Promise<Person> {
  const {name, language, phone, portrait: face = 0, rating = [0, 0], ...fields} = details;
  const {businessName = '', gender = 'woman'} = fields;
  const {db, now} = await server.context();
  const person = await addPerson(server, id, 'pro', {name, language, phone});
  await db.doc(paths.provider(id)).update({
    verified: true,
    gender,
    categoryIds: [...ARTS],
    healthCheckExpiresAt: addDays(dayOf(now), 180),
    homeLat: 14.5764,
    homeLng: 121.0437,
    ...ratingFigures(Math.round(rating[0] * rating[1]), rating[1]),
    ...fields,
  } satisfies Partial<Provider>);
  const photo = portrait(gender ?? 'woman', face);
  await person.call('accounts', 'saveProProfile', {name, businessName, photo});
  return person;
}
