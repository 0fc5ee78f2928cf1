/** How each kind of notification looks, and where it leads. */
import {CommonActions} from '@react-navigation/native';
import type {Notification, NotificationKind} from '../../../../domain/model/notification';
import type {IconName} from '../../../components';
import type {Params} from '../../../navigation/routes';
import type {ProTabParams} from '../../../navigation/routes/pro';
import type {Tone} from '../../../theme';

export const LOOKS: Record<NotificationKind, {icon: IconName; tone: Tone}> = {
  paymentDue: {icon: 'wallet-outline', tone: 'warning'},
  paymentFailed: {icon: 'credit-card-off-outline', tone: 'warning'},
  proAssigned: {icon: 'account-check-outline', tone: 'success'},
  proWithdrew: {icon: 'account-search-outline', tone: 'warning'},
  choiceNeeded: {icon: 'calendar-question', tone: 'warning'},
  unmatched: {icon: 'account-search-outline', tone: 'warning'},
  onTheWay: {icon: 'motorbike', tone: 'primary'},
  arrived: {icon: 'map-marker-check-outline', tone: 'primary'},
  quoteReady: {icon: 'tag-outline', tone: 'warning'},
  outForDelivery: {icon: 'truck-delivery-outline', tone: 'primary'},
  completed: {icon: 'check-circle-outline', tone: 'success'},
  refunded: {icon: 'cash-refund', tone: 'success'},
  loyaltyEarned: {icon: 'gift-outline', tone: 'success'},
  referralRewarded: {icon: 'account-heart-outline', tone: 'success'},
  offer: {icon: 'briefcase-outline', tone: 'primary'},
  jobAssigned: {icon: 'briefcase-check-outline', tone: 'success'},
  jobTakenAway: {icon: 'briefcase-remove-outline', tone: 'muted'},
  jobMoved: {icon: 'calendar-clock-outline', tone: 'warning'},
  quoteApproved: {icon: 'tag-check-outline', tone: 'success'},
  payoutChanged: {icon: 'wallet-outline', tone: 'warning'},
  weekPaid: {icon: 'wallet-outline', tone: 'success'},
  verified: {icon: 'shield-check-outline', tone: 'success'},
  suspended: {icon: 'pause-circle-outline', tone: 'warning'},
  paid: {icon: 'cash-check', tone: 'success'},
  cancelled: {icon: 'calendar-remove-outline', tone: 'muted'},
  reminderEve: {icon: 'calendar-clock-outline', tone: 'primary'},
  reminderSoon: {icon: 'clock-outline', tone: 'primary'},
  helpAnswered: {icon: 'lifebuoy', tone: 'primary'},
  missedCall: {icon: 'phone-missed-outline', tone: 'warning'},
};

export interface Destination {
  name: keyof Params;
  params?: {bookingId?: string; screen?: keyof ProTabParams};
}

const PRO_TABS: Partial<Record<NotificationKind, keyof ProTabParams>> = {
  offer: 'Jobs',
  verified: 'Jobs',
  jobTakenAway: 'Schedule',
  payoutChanged: 'Earnings',
  weekPaid: 'Earnings',
  suspended: 'Profile',
};

export function destinationOf({kind, booking}: Notification): Destination {
  const screen = PRO_TABS[kind];
  if (screen) return {name: 'ProTabs', params: {screen}};
  if (!booking) return {name: 'Rewards'};
  return {name: kind === 'missedCall' ? 'Chat' : 'Booking', params: {bookingId: booking.id}};
}

/** The tabs are gone back to. Any other screen opens on top, so that work in hand is kept. */
export const goTo = ({name, params}: Destination) =>
  CommonActions.navigate(name, params, {pop: name === 'ProTabs'});
