/** A booking in each phase, with only the fields that the phase and the table look at. */
import {at} from '../../support/world';

export const STARTS = at('Sat 10:00');

const blank = {
  service: {pricingType: 'fixed', minutes: 120},
  createdAt: at('Fri 08:00'),
  scheduledAt: STARTS,
  day: '2027-01-09',
  remindedAt: at('Fri 08:05'),
  ...{open: true, chatOpen: false, timeline: [], troubles: [], withdrawals: []},
  ...{providerId: null, due: null, choice: null, round: null, quote: null, finalPrice: null},
  ...{returnBy: null, arrivedAt: null, outForDeliveryAt: null, completedAt: null, captureBy: null},
};
const due = {deadline: at('Fri 08:15')};
const taken = {...blank, providerId: 'liza', chatOpen: true};
const begun = {...taken, status: 'in_progress'};
const estimate = {...begun, service: {pricingType: 'estimate', minutes: 120}};
const laundry = {...begun, returnBy: at('Tue 10:00')};

export const IN_PHASE = {
  unpaid: {...blank, status: 'requested', due},
  matching: {
    ...blank,
    status: 'matching',
    round: {endsAt: at('Fri 08:30'), offer: {expiresAt: at('Fri 08:10')}},
  },
  choosing: {...blank, status: 'matching', choice: {reason: 'declined', deadline: at('Fri 08:40')}},
  unmatched: {...blank, status: 'unmatched', troubles: ['unmatched']},
  assignedUnpaid: {...taken, status: 'assigned', due},
  assigned: {...taken, status: 'assigned'},
  enRoute: {...taken, status: 'en_route'},
  arrived: {...taken, status: 'en_route', arrivedAt: at('Sat 09:50')},
  inspecting: estimate,
  quoted: {...estimate, status: 'quote_pending', quote: {at: at('Sat 10:20')}},
  quoteUnpaid: {...estimate, finalPrice: 2500_00, due: {deadline: at('Sat 10:45')}},
  working: begun,
  collected: laundry,
  delivering: {...laundry, outForDeliveryAt: at('Mon 15:00')},
  completed: {...taken, status: 'completed', open: false, completedAt: at('Sat 12:00')},
  cancelled: {...blank, status: 'cancelled', open: false},
};
