/** Who may do what in each collection. Whatever a row doesn't grant must be refused. */
import {serverTimestamp} from 'firebase/firestore';
import {newCustomer} from '../../../domain/model/customer';
import {newProvider} from '../../../domain/model/provider';

/** Bea's job was Jun's and is now Liza's. Her other booking is on offer to Olive. */
export const PEOPLE = {
  signedOut: {uid: null},
  owner: {uid: 'bea', role: 'customer'},
  otherCustomer: {uid: 'carlo', role: 'customer'},
  offeredPro: {uid: 'olive', role: 'pro'},
  assignedPro: {uid: 'liza', role: 'pro'},
  replacedPro: {uid: 'jun', role: 'pro'},
  staff: {uid: 'tess', role: 'staff'},
};

const SIGNED_IN = Object.keys(PEOPLE).slice(1);
const OWNER = ['owner'];
const PRO = ['assignedPro'];
const SIDES = [...OWNER, ...PRO];
const STAFF = ['staff'];
const andStaff = people => [...people, ...STAFF];

export const JPEG = '/9j/AAAA';
const createdAt = 1_800_000_000_000;
const ADDRESS = {
  label: 'Home',
  text: 'Unit 12F',
  notes: '',
  lat: 14.56,
  lng: 121.03,
  city: 'Makati',
  area: 'Poblacion',
  approximate: false,
};

const account = role => id => ({
  ...{id, role, name: id, photo: null, language: 'en', phone: null, email: null},
  ...{emailProved: false, sessionsFrom: 0, createdAt, deletedAt: null},
});

const readBy = people => ({get: people, list: people});
const keptByOwner = {...readBy(OWNER), create: OWNER, update: OWNER, delete: OWNER};
/** Staff read all, and others only what names them in `field`. */
const concerning = (people, field, uid) => ({
  data: id => ({id, [field]: uid}),
  get: andStaff(people),
  list: STAFF,
  listBy: {[field]: andStaff(people)},
});

const inThread = (providerId, fields) => (id, senderId) => ({id, senderId, providerId, ...fields});
const words = {kind: 'text', text: 'Hello', photo: null, createdAt, storedAt: serverTimestamp()};
const caption = {...words, kind: 'photo', text: '', photo: {width: 4, height: 3}};

/**
 * By the path of a sample document. `data` makes a valid one from its id and its writer. `list` is
 * with no filter, and `listBy` is filtered to the sample's value of a field. `along` must be written
 * together with it.
 */
// prettier-ignore
const TABLE = {
  'users/bea':                     {get: andStaff(OWNER), list: STAFF, update: OWNER, data: account('customer')},
  'users/liza':                    {get: andStaff(PRO), list: STAFF, update: PRO, data: account('pro')},
  'users/tess':                    {...readBy(STAFF), update: STAFF, data: account('staff')},
  'users/bea/addresses/home':      {...keptByOwner, data: id => ({id, ...ADDRESS})},
  'users/bea/favourites/liza':     {...keptByOwner, data: id => ({id, createdAt})},
  'users/bea/readMarks/job':       {...keptByOwner, delete: [], data: () => ({upTo: createdAt + 0.5})},
  'users/bea/notifications/news':  readBy(OWNER),
  'customers/bea':                 {get: andStaff(OWNER), list: STAFF, data: id => newCustomer(id, 'ACDE2345')},
  'customers/bea/regulars/liza':   readBy(OWNER),
  'discounts/loyalty':             concerning(OWNER, 'userId', 'bea'),
  'referrals/carlo':               concerning(OWNER, 'referrerId', 'bea'),

  'providers/liza':                {get: andStaff(PRO), list: STAFF, update: PRO, data: newProvider},
  'proCards/liza':                 {get: SIGNED_IN},
  'proCards/liza/reviews/review':  readBy(SIGNED_IN),
  'payouts/week':                  concerning(PRO, 'providerId', 'liza'),
  'categories/cleaning':           readBy(SIGNED_IN),

  'bookings/job':                  {get: andStaff(SIDES), list: STAFF, listBy: {customerId: andStaff(OWNER), providerId: andStaff(PRO)},
                                    data: id => ({id, customerId: 'bea', providerId: 'liza', chatOpen: true, withdrawals: [{providerId: 'jun'}]})},
  'bookings/job/private/visit':    {get: andStaff(SIDES)},
  'bookings/job/private/health':   {get: SIDES},
  'bookings/job/requestPhotos/1':  readBy(andStaff(SIDES)),
  'bookings/job/withdrawals/1':    readBy(STAFF),
  'bookings/job/messages/now':     {get: SIDES, list: OWNER, listBy: {providerId: SIDES}, create: SIDES, data: inThread('liza', words)},
  'bookings/job/messages/earlier': {...readBy(OWNER), listBy: {providerId: OWNER}, data: inThread('jun', words)},
  'bookings/job/photos/now':       {get: SIDES, create: SIDES, data: inThread('liza', {data: JPEG}), along: {'bookings/job/messages': inThread('liza', caption)}},
  'bookings/job/photos/earlier':   {get: OWNER, data: inThread('jun', {data: JPEG}), along: {'bookings/job/messages': inThread('jun', caption)}},
  'calls/call':                    {get: SIDES, listBy: {calleeId: PRO},
                                    data: id => ({id, bookingId: 'job', providerId: 'liza', callerId: 'bea', calleeId: 'liza', status: 'answered'})},
  'calls/call/candidates/1':       {...readBy(SIDES), create: SIDES, data: (_id, senderId) => ({senderId, candidate: 'candidate:1'})},

  'bookings/open':                 {get: andStaff(OWNER), list: STAFF,
                                    data: id => ({id, customerId: 'bea', providerId: null, chatOpen: false, round: {offer: {providerId: 'olive'}}})},
  'bookings/open/private/visit':   {get: andStaff(OWNER)},
  'bookings/open/private/health':  {get: OWNER},
  'bookings/open/requestPhotos/1': readBy(andStaff(OWNER)),
  'offers/offer':                  concerning(['offeredPro'], 'providerId', 'olive'),

  'payments/payment':              concerning(OWNER, 'customerId', 'bea'),
  'ratings/job':                   concerning(OWNER, 'customerId', 'bea'),
  'cases/help':                    concerning(OWNER, 'raisedBy', 'bea'),
  'cases/noticed':                 concerning([], 'raisedBy', null),
  'invitations/invitation':        readBy(STAFF),
  'settings/business':             readBy(STAFF),
  'staffLog/entry':                readBy(STAFF),

  'codes/code':                    {},
  'formerCustomers/trace':         {},
  'rateLimits/counter':            {},
  'referralCodes/ACDE2345':        {},
  'work/task':                     {},
};

export const ROWS = Object.entries(TABLE).map(([path, row]) => {
  const [, parent, id] = /^(.*)\/(.*)$/.exec(path);
  const {data = newId => ({id: newId})} = row;
  return {...row, path, parent, data, sample: data(id, 'bea')};
});

export const DOCUMENTS = {
  ...Object.fromEntries(ROWS.map(({path, sample}) => [path, sample])),
  'users/olive': account('pro')('olive'),
};
