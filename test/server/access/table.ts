/** Who may make each request. It is written from the product's promises, not from the contract. */
import {HOME} from '../../../dev/sample/people';
import {portrait} from '../../../dev/sample/portraits';
import {LAUNCH_CATALOGUE} from '../../../domain/catalogue';
import {at} from '../../support/world';
import {ACCOUNTS, CALLERS, CUSTOMERS, newEmail, PROS} from './story';

const OWNER = ['owner'];
const PRO = ['assignedPro'];
const SIDES = [...OWNER, ...PRO];
const STAFF = ['staff'];

const photo = portrait('woman', 1);
const point = {lat: HOME.lat, lng: HOME.lng};
const paying = {requestId: 'fresh', method: 'card', returnTo: 'web'};
const asking = {requestId: 'fresh', message: 'Please call me'};
const settling = {reason: 'Agreed by phone', payout: 100_00};
const work = {categoryIds: ['cleaning'], gender: 'man'};
const week = '2027-01-04';

const fullOrder = ({order}) => ({
  ...order,
  notes: 'Blue gate',
  answers: {pets: ['cat'], priorities: 'The kitchen'},
  photos: [photo],
});

/** Laundry, with every optional field filled in. */
function fullCategory() {
  const {questions, ...category} = JSON.parse(
    JSON.stringify(LAUNCH_CATALOGUE.find(({id}) => id === 'laundry')),
  );
  category.groups[0].hint = category.variants[0].hint = {en: 'A hint', fil: 'Paalala'};
  category.addOns[0].variantIds = [category.defaultVariantId];
  return category;
}

/**
 * Action, who may, and a valid input from the story and the caller. All others are turned away,
 * except those in the last column, who are let in and refused for the reason given.
 */
// prettier-ignore
export const REQUESTS = [
  ['accounts.hello',           CALLERS, () => ({})],
  ['accounts.sendSignInCode',  CALLERS, () => ({kind: 'phone', value: '0917 555 0101', language: 'en'})],
  ['accounts.signInWithCode',  CALLERS, s => ({...newEmail('signedOut'), code: s.codes.signedOut, password: null, language: 'en'})],
  ['accounts.enter',           ['newcomer', ...ACCOUNTS], () => ({language: 'en'})],
  ['accounts.sendContactCode', ACCOUNTS, () => newEmail('another')],
  ['accounts.saveContact',     ACCOUNTS, (s, id) => ({...newEmail(id), code: s.codes[id], password: 'a new password'})],
  ['accounts.saveProProfile',  PROS, () => ({name: 'Liza Reyes', businessName: 'Linis Co.', photo})],
  ['accounts.deleteAccount',   ['otherCustomer', 'replacedPro', 'staff'], () => ({}),
                               {owner: 'bookingStillOpen', offeredPro: 'jobStillOpen', assignedPro: 'jobStillOpen'}],

  ['bookings.takenSlots',      CUSTOMERS, ({order: {categoryId, variantId, addOnIds}}) => ({categoryId, variantId, addOnIds, gender: 'woman', firstDay: '2027-01-12', days: 7})],
  ['bookings.proTimes',        OWNER, s => ({bookingId: s.completed, addOnIds: s.order.addOnIds, point})],
  ['bookings.submit',          CUSTOMERS, fullOrder],
  ['bookings.submit',          OWNER, s => ({...fullOrder(s), rebookOf: s.completed})],
  ['bookings.pay',             OWNER, s => ({bookingId: s.unpaid, dueId: s.dueId, ...paying})],
  ['bookings.checkPayment',    OWNER, s => ({bookingId: s.unpaid})],
  ['bookings.choose',          OWNER, s => ({bookingId: s.unmatched, pro: 'any', scheduledAt: at('Thu 13:00'), total: 1000_00, ...paying})],
  ['bookings.reschedule',      OWNER, s => ({bookingId: s.upcoming, scheduledAt: at('Wed 13:00')})],
  ['bookings.cancel',          OWNER, s => ({bookingId: s.upcoming})],
  ['bookings.askToCancel',     OWNER, s => ({bookingId: s.imminent, ...asking})],
  ['bookings.askForHelp',      SIDES, s => ({bookingId: s.upcoming, ...asking})],
  ['bookings.askForHelp',      OWNER, s => ({bookingId: s.onOffer, ...asking})],
  ['bookings.approveQuote',    OWNER, s => ({bookingId: s.quoted, amount: 2500_00, ...paying})],
  ['bookings.rejectQuote',     OWNER, s => ({bookingId: s.quoted})],
  ['bookings.accept',          ['offeredPro'], s => ({bookingId: s.onOffer, offerId: s.offerId})],
  ['bookings.decline',         ['offeredPro'], s => ({bookingId: s.onOffer, offerId: s.offerId, reason: 'tooFar'})],
  ['bookings.step',            PRO, s => ({bookingId: s.imminent, step: 'setOff'})],
  ['bookings.quote',           PRO, s => ({bookingId: s.quoted, amount: 2000_00, reason: 'A cheaper fan'})],
  ['bookings.withdraw',        PRO, s => ({bookingId: s.upcoming, reason: 'Flooded street'})],

  ['rewards.rate',             OWNER, s => ({bookingId: s.completed, stars: 5, tags: ['onTime'], comment: 'Spotless'})],
  ['rewards.claimReferral',    ['otherCustomer'], s => ({code: s.referralCode}), {owner: 'codeTooLate'}],
  ['rewards.blockPro',         CUSTOMERS, () => ({providerId: 'replacedPro', blocked: true})],

  ['places.search',            [...CUSTOMERS, ...PROS], () => ({text: 'Poblacion, Makati'})],
  ['places.describe',          [...CUSTOMERS, ...PROS], () => point],

  ['chat.report',              OWNER, s => ({bookingId: s.upcoming, messageId: 'from-assignedPro'})],
  ['chat.report',              PRO, s => ({bookingId: s.upcoming, messageId: 'from-owner'})],
  ['chat.ring',                SIDES, s => ({bookingId: s.upcoming, callId: 'fresh'})],
  ['chat.pickUp',              PRO, () => ({callId: 'ringing'})],
  ['chat.signal',              SIDES, () => ({callId: 'answered', sdp: 'v=0'})],
  ['chat.stayOn',              SIDES, () => ({callId: 'answered'})],
  ['chat.hangUp',              SIDES, () => ({callId: 'answered', dropped: false})],

  ['staff.closeCase',          STAFF, s => ({caseId: s.caseId, answer: 'In the basement'})],
  ['staff.failingWork',        STAFF, () => ({})],
  ['staff.findBookings',       STAFF, () => ({text: 'owner@ginhawa.example'})],
  ['staff.findPros',           STAFF, () => ({text: 'Liza'})],
  ['staff.editPro',            STAFF, () => ({providerId: 'applicant', ...work, healthDate: '2027-12-01'})],
  ['staff.verifyPro',          STAFF, () => ({providerId: 'applicant'})],
  ['staff.suspendPro',         STAFF, () => ({providerId: 'sparePro', reason: 'Complaints'})],
  ['staff.invite',             STAFF, () => ({contact: '0917 555 0102', role: 'pro', ...work})],
  ['staff.withdrawInvitation', STAFF, s => ({invitationId: s.invitationId})],
  ['staff.removeStaff',        STAFF, () => ({userId: 'colleague'})],
  ['staff.saveCategory',       STAFF, fullCategory],
  ['staff.setCommission',      STAFF, () => ({commissionPercent: 15})],
  ['staff.weekTotals',         STAFF, () => ({week})],
  ['staff.payoutsCsv',         STAFF, () => ({week})],
  ['staff.markWeekPaid',       STAFF, () => ({providerId: 'assignedPro', week, total: 800_00, reference: 'GC-1'})],
  ['staff.overview',           STAFF, () => ({by: 'day'})],
  ['staff.candidates',         STAFF, s => ({bookingId: s.unmatched, limit: 20})],
  ['staff.assign',             STAFF, s => ({bookingId: s.upcoming, providerId: 'sparePro'})],
  ['staff.cancelBooking',      STAFF, s => ({bookingId: s.imminent, ...settling})],
  ['staff.completeBooking',    STAFF, s => ({bookingId: s.imminent, ...settling})],
  ['staff.refund',             STAFF, s => ({bookingId: s.completed, paymentId: s.paymentId, requestId: 'fresh', amount: 300_00, ...settling})],
  ['staff.retryMoney',         STAFF, s => ({bookingId: s.completed})],
  ['staff.settleByHand',       STAFF, s => ({bookingId: s.unrefunded, paymentId: s.unrefundedPaymentId, amount: 1000_00, reason: 'Bank transfer'})],
].map(([name, may, inputFor, reasons = {}]) => ({name, may, inputFor, reasons}));

/** Any other action that leaves no trace has not really succeeded. */
export const NEED_CHANGE_NOTHING = [
  ...['accounts.hello', 'accounts.enter', 'bookings.takenSlots', 'bookings.proTimes'],
  ...['places.search', 'places.describe', 'staff.findBookings', 'staff.findPros'],
  ...['staff.weekTotals', 'staff.payoutsCsv', 'staff.overview', 'staff.candidates'],
  'staff.failingWork',
];
