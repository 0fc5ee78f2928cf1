/** The business's figures. Money is in centavos and spans are in milliseconds. */
import {DAY, HOUR, MINUTE, SECOND} from './time';

// Booking
export const BOOKING_DAYS = 30;
export const SLOT_MINUTES = 30;
/** With more pros than this in a category, some pro is taken to be free at any time. */
export const SLOT_PROS = 24;
export const SAME_DAY_CUTOFF_MINUTE = 12 * 60;
export const FREE_CHANGE_NOTICE = 2 * HOUR;
export const SET_OFF_LEAD = 3 * HOUR;
export const START_LEAD = HOUR;
export const EVE_REMINDER_HOUR = 18;
export const SOON_REMINDER_LEAD = 3 * HOUR;
export const OVERRUN_PATIENCE = 2 * HOUR;
/** How long a case that staff closed stays closed, if its cause lasts. */
export const CASE_RESPITE = 2 * HOUR;
export const HABIT_VISITS = 6;
/** "Your usual" is chosen among this many. */
export const RECENT_PROS = 8;
export const MAX_OPEN_BOOKINGS = 10;
export const SUBMIT_RATE = {count: 20, per: HOUR};
export const HELP_RATE = {count: 10, per: HOUR};
/** Payment attempts, choices and moves together, so that a booking's record stays small. */
export const MAX_CHANGES_PER_BOOKING = 30;
export const MAX_NOTES_LENGTH = 500;
export const MAX_ANSWER_LENGTH = 120;
export const MAX_REASON_LENGTH = 300;
export const MAX_HELP_LENGTH = 1000;
export const MAX_REQUEST_PHOTOS = 3;

// Addresses
export const EDGE_METRES = 500;
export const MAX_ADDRESS_LENGTH = 200;
export const MAX_LABEL_LENGTH = 30;
export const MAX_ADDRESSES = 30;

// Matching
export const OFFER_LIFE = 10 * MINUTE;
export const ROUND_LIFE = 30 * MINUTE;
export const OFFERS_PER_ROUND = 3;
export const MATCH_RETRY = MINUTE;
export const TRAVEL_GAP = 60 * MINUTE;
export const CHOICE_LIFE = 30 * MINUTE;
export const LATE_WITHDRAWAL = HOUR;
export const HEALTH_WARNING_DAYS = 14;

// Money
export const PAYMENT_LIFE = 15 * MINUTE;
export const ASSIGNED_PAYMENT_LIFE = 12 * HOUR;
export const QUOTE_PATIENCE = 60 * MINUTE;
/** A card hold lapses after six days at the soonest. */
export const CAPTURE_HOLD_AFTER = 5 * DAY;
/** How long a capture or refund, and a payment page, may stay unanswered before staff are told. */
export const GATEWAY_PATIENCE = HOUR;
export const CHECKOUT_PATIENCE = 6 * HOUR;
export const MIN_FINAL_PRICE = 100_00;
export const MAX_FINAL_PRICE = 100_000_00;
export const DEFAULT_COMMISSION_PERCENT = 20;

// Rewards and ratings
export const LOYALTY_STEP = 10;
export const LOYALTY_DISCOUNT = 400_00;
export const REFERRAL_DISCOUNT = 100_00;
export const RATING_EDIT_LIFE = 7 * DAY;
export const MAX_COMMENT_LENGTH = 500;
export const POOR_STARS = 2;
export const MAX_BLOCKED_PROS = 200;
export const REFERRAL_GUESS_RATE = {count: 10, per: HOUR};

// People
export const MAX_NAME_LENGTH = 60;

// Chat and calls
export const CHAT_AFTER_COMPLETION = 24 * HOUR;
export const MAX_MESSAGE_LENGTH = 2000;
export const RING_LIFE = 45 * SECOND;
