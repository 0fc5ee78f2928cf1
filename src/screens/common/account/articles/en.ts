import * as figures from './figures';

export const en = {
  Help: {
    problem: {
      title: 'Something is wrong with a booking',
      text: 'Open the booking and choose Get help. Our team answers on that booking. In an emergency, call 911 first.',
    },
    cancel: {
      title: 'Can I cancel or move a booking?',
      text: `Yes, for free, until ${figures.noticeHours} hours before the start. You can always cancel while no pro is assigned. After that, ask on the booking and our team decides.`,
    },
    pay: {
      title: 'When do I pay?',
      text: 'For a fixed price, when you book. A card is held and charged later; GCash and GrabPay are charged at once. For an estimate, you pay after you approve the pro’s final price. Never pay in cash.',
    },
    noPro: {
      title: 'What if no pro is found?',
      text: `We look for up to ${figures.searchMinutes} minutes. If nobody accepts, your payment goes back the way it came, and you can pick another time.`,
    },
    door: {
      title: 'How do I know who is at the door?',
      text: 'The booking shows your pro’s photo and a door code. Ask them for the code before you open.',
    },
    discounts: {
      title: 'How do discounts work?',
      text: `Every ${figures.loyaltyStep} completed bookings earn ${figures.loyalty} off. A friend who uses your code gets ${figures.referral} off their first booking, and it counts as one of yours once it is completed. A booking takes one discount, by itself.`,
    },
    payouts: {
      title: 'I am a pro. When am I paid?',
      text: 'Earnings add up from Monday to Sunday. After the week ends, our team sends them to the wallet or bank account on your Profile, and marks the week paid in Earnings.',
    },
  },
  Terms: {
    service: {
      title: 'What Ginhawa does',
      text: 'Ginhawa matches you with a pro in Metro Manila and takes the payment. Pros are independent freelancers and small businesses. Our team verifies each one and records their health check.',
    },
    account: {
      title: 'Your account',
      text: 'You must be 18 or older and use your real name. Keep your password and codes to yourself. Discounts are for one person, and can’t be exchanged for cash.',
    },
    prices: {
      title: 'Prices and payment',
      text: 'You pay, in the app, the total that you saw before booking. An estimate gets its final price after inspection, and nothing is charged until you approve it. Rejecting it cancels the booking.',
    },
    refunds: {
      title: 'Cancellations and refunds',
      text: `Cancelling is free while no pro is assigned, and after that until ${figures.noticeHours} hours before the start. Our team decides later cancellations and complaints. Refunds go back to the wallet or card that paid.`,
    },
    conduct: {
      title: 'Respect and safety',
      text: 'Give your pro a safe place to work, and answer health questions truthfully. Wellness services are neither medical nor sexual. Either side can report harassment, and a pro who breaks these terms can be suspended.',
    },
    pros: {
      title: 'For pros',
      text: 'Keep your health check valid, wear PPE, and sanitise your tools before and after each job. An offer shows your payout before you accept it, and a customer’s discount never lowers it.',
    },
  },
  Privacy: {
    kept: {
      title: 'What we keep',
      text: 'Your name, photo, mobile number and e-mail; your addresses, bookings, answers, messages and ratings. For a pro, also their gender, hours, home pin, health-check date and payout account. We use these to run bookings, and never sell them.',
    },
    otherSide: {
      title: 'What the other side sees',
      text: `Your first name and initial, and never your number or e-mail. Customers see a pro’s photo and rating. A pro sees the address, notes, photos and health answers from accepting a job until ${figures.chatHours} hours after completing it. Reviews carry no name.`,
    },
    staff: {
      title: 'What our team sees',
      text: 'Your profile, bookings and payments, so that they can help. The console shows them no health answers, and no chat message unless it is reported. Calls are not recorded.',
    },
    others: {
      title: 'Who else handles it',
      text: 'Google’s Firebase stores the data, which may be outside the Philippines. You give card and wallet details to the payment gateway, never to us. Our mail and SMS providers carry codes and alerts. Crash reports go to Sentry without addresses, numbers or messages.',
    },
    device: {
      title: 'Your phone’s location, camera and microphone',
      text: 'Each is used only when you ask: to place a pin, add a photo or make a call. We don’t track where you are. A street map’s provider sees which area you look at.',
    },
    rights: {
      title: 'Your rights',
      text: 'You can see and correct your details in the app, and delete your account. Amounts then stay for our books, without your name, and a scrambled form of your number and e-mail stops a second referral discount. Under the Data Privacy Act of 2012 you can also complain to the National Privacy Commission.',
    },
  },
  Credits: {
    map: {title: 'Map of Metro Manila', text: figures.outline},
    places: {
      title: 'Place names',
      text: 'The Philippine Standard Geographic Code of the Philippine Statistics Authority, through @aivangogh/ph-address, and ZIP codes from use-postal-ph. Both are under the MIT License.',
    },
    type: {
      title: 'Typeface',
      text: 'Plus Jakarta Sans, by the Plus Jakarta Sans Project Authors, under the SIL Open Font License 1.1.',
    },
    icons: {
      title: 'Icons',
      text: 'Material Design Icons, by Pictogrammers, under the Apache License 2.0.',
    },
  },
};
