import type {Language} from './language';
import {freeChangeEnds} from './lifecycle/transitions';
import type {Notification, NotificationKind} from './model/notification';
import type {Role} from './model/user';
import {formatPesos} from './money';
import {timeText} from './timeText';

type Lines = Record<Language, [title: string, body: string]>;

const WORDS: Record<NotificationKind, Lines> = {
  paymentDue: {
    en: ['Payment needed', 'Pay {amount} so that your pro can set off.'],
    fil: ['Kailangan ng bayad', 'Bayaran ang {amount} para makaalis na ang pro mo.'],
  },
  paymentFailed: {
    en: ['A payment failed', '{amount} was not charged. Try again, or pay another way.'],
    fil: [
      'Hindi pumasok ang bayad',
      'Hindi nasingil ang {amount}. Subukan ulit, o magbayad sa ibang paraan.',
    ],
  },
  proAssigned: {
    en: ['You have a pro', 'You can now chat with them or call.'],
    fil: ['May pro ka na', 'Puwede mo na siyang i-chat o tawagan.'],
  },
  proWithdrew: {
    en: ['Your pro had to withdraw', 'We are finding you another.'],
    fil: ['Umatras ang pro mo', 'Hinahanapan ka na namin ng iba.'],
  },
  choiceNeeded: {
    en: ['Your booking needs you', 'The pro hasn’t taken that time. Choose how to go on.'],
    fil: [
      'Kailangan ang pasya mo',
      'Hindi nakuha ng pro ang oras na iyon. Piliin kung paano itutuloy.',
    ],
  },
  unmatched: {
    en: ['No pro was free', 'Pick another time, or cancel for free.'],
    fil: ['Walang bakanteng pro', 'Pumili ng ibang oras, o mag-cancel nang libre.'],
  },
  onTheWay: {
    en: ['Your pro has set off', 'Send the gate pass to your guard if they need it.'],
    fil: ['Papunta na ang pro mo', 'Ipadala ang gate pass sa guard kung kailangan.'],
  },
  arrived: {
    en: ['Your pro is here', 'Ask for the code before you open the door.'],
    fil: ['Nandiyan na ang pro mo', 'Hingin ang code bago buksan ang pinto.'],
  },
  quoteReady: {
    en: ['Your pro sent a price', 'It is {amount}. Work goes on once you approve it.'],
    fil: ['May presyo na ang pro mo', '{amount} ito. Itutuloy ang trabaho kapag inaprubahan mo.'],
  },
  outForDelivery: {
    en: ['Your laundry is coming back', 'Make sure that someone is there to take it.'],
    fil: ['Pabalik na ang labada mo', 'Siguraduhing may tatanggap nito.'],
  },
  completed: {
    en: ['Your service is finished', 'The total was {amount}. Tell us how it went.'],
    fil: ['Tapos na ang serbisyo', '{amount} ang kabuuan. Kumusta ang serbisyo?'],
  },
  refunded: {
    en: ['Money returned', '{amount} went back the way you paid.'],
    fil: ['Naibalik ang pera mo', 'Ibinalik ang {amount} sa ipinambayad mo.'],
  },
  loyaltyEarned: {
    en: ['You earned a reward', '{amount} comes off your next booking.'],
    fil: ['May reward ka', 'May bawas na {amount} ang susunod mong booking.'],
  },
  referralRewarded: {
    en: ['A friend tried Ginhawa', 'Their first booking counts toward your next reward.'],
    fil: [
      'Sumubok ng Ginhawa ang kaibigan mo',
      'Bilang ang una niyang booking sa susunod mong reward.',
    ],
  },
  offer: {
    en: ['You have a job offer', 'Answer it before it expires.'],
    fil: ['May alok na trabaho', 'Sagutin ito bago mag-expire.'],
  },
  jobAssigned: {
    en: ['Our team gave you a job', 'It is in your schedule. Withdraw if you can’t make it.'],
    fil: [
      'Binigyan ka ng trabaho ng team',
      'Nasa iskedyul mo na ito. Umatras kung hindi ka puwede.',
    ],
  },
  jobTakenAway: {
    en: ['A job went to another pro', 'You no longer need to go.'],
    fil: ['Nalipat sa ibang pro ang trabaho', 'Hindi mo na kailangang pumunta.'],
  },
  jobMoved: {
    en: ['A job has a new time', 'Withdraw if you can’t make it.'],
    fil: ['May bagong oras ang trabaho', 'Umatras kung hindi ka puwede.'],
  },
  quoteApproved: {
    en: ['Your price was approved', 'The customer agreed to {amount}.'],
    fil: ['Aprubado ang presyo mo', 'Pumayag ang customer sa {amount}.'],
  },
  payoutChanged: {
    en: ['A payout changed', 'Our team set it to {amount}.'],
    fil: ['Nagbago ang isang payout', 'Ginawa itong {amount} ng team namin.'],
  },
  weekPaid: {
    en: ['You have been paid', 'We sent {amount} to your payout account.'],
    fil: ['Naipadala na ang kita mo', 'Ipinadala namin ang {amount} sa payout account mo.'],
  },
  verified: {
    en: ['You are verified', 'Offers can now come while you are available.'],
    fil: ['Verified ka na', 'Makakatanggap ka na ng alok habang available ka.'],
  },
  suspended: {
    en: ['Your offers are on hold', 'Our team has paused new offers to you.'],
    fil: ['Naka-hold ang mga alok mo', 'Itinigil muna ng team namin ang mga bagong alok sa iyo.'],
  },
  paid: {
    en: ['Payment received', '{amount} is paid, so the job can go ahead.'],
    fil: ['Natanggap ang bayad', 'Bayad na ang {amount}, kaya tuloy na ang trabaho.'],
  },
  cancelled: {
    en: ['Your booking was cancelled', 'Anything you paid goes back to you.'],
    fil: ['Na-cancel ang booking mo', 'Ibabalik ang anumang naibayad mo.'],
  },
  reminderEve: {
    en: [
      'Your booking is tomorrow',
      'You can move or cancel it for free until {deadline} that day.',
    ],
    fil: [
      'Bukas na ang booking mo',
      'Libre itong ilipat o i-cancel hanggang {deadline} sa araw na iyon.',
    ],
  },
  reminderSoon: {
    en: ['Your booking is soon', 'You can move or cancel it for free until {deadline}.'],
    fil: ['Malapit na ang booking mo', 'Libre itong ilipat o i-cancel hanggang {deadline}.'],
  },
  helpAnswered: {
    en: ['You have an answer', 'Read our team’s reply on the booking.'],
    fil: ['May sagot na sa iyo', 'Basahin sa booking ang sagot ng team namin.'],
  },
  missedCall: {
    en: ['You missed a call', 'Call back, or send a message.'],
    fil: ['May tawag kang hindi nasagot', 'Tumawag pabalik, o mag-message.'],
  },
};

/** Where news for either side reads differently to a pro. */
const PRO_WORDS: Partial<typeof WORDS> = {
  cancelled: {
    en: ['A job was cancelled', 'That time is free again.'],
    fil: ['Na-cancel ang isang trabaho', 'Bakante na ulit ang oras na iyon.'],
  },
  reminderSoon: {
    en: ['Your job is soon', 'Pack your PPE, and allow for traffic.'],
    fil: ['Malapit na ang trabaho mo', 'Dalhin ang PPE, at maglaan ng oras sa trapik.'],
  },
};

/** A notification in words, for the inbox, toasts, SMS and mail alike. `about` names its booking. */
export function notificationText(
  {kind, booking, amount}: Notification,
  {language, role}: {language: Language; role: Role},
): {title: string; body: string; about: string | null} {
  const when = timeText(language);
  const [title, body] = ((role === 'pro' && PRO_WORDS[kind]) || WORDS[kind])[language];
  return {
    title,
    body: body
      .replace('{amount}', formatPesos(amount ?? 0))
      .replace('{deadline}', booking ? when.time(freeChangeEnds(booking)) : ''),
    about: booking && `${booking.name[language]} · ${when.dayAndTime(booking.scheduledAt)}`,
  };
}
