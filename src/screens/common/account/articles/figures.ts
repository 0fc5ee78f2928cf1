/** The articles quote the business's own figures, so they can't drift from what the app does. */
import {formatPesos} from '../../../../../domain/money';
import * as policy from '../../../../../domain/policy';
import {HOUR, MINUTE} from '../../../../../domain/time';

export {OUTLINE_ATTRIBUTION as outline} from '../../../../../domain/geo/outline';

export const noticeHours = policy.FREE_CHANGE_NOTICE / HOUR;
export const searchMinutes = policy.ROUND_LIFE / MINUTE;
export const chatHours = policy.CHAT_AFTER_COMPLETION / HOUR;
export const loyaltyStep = policy.LOYALTY_STEP;
export const loyalty = formatPesos(policy.LOYALTY_DISCOUNT);
export const referral = formatPesos(policy.REFERRAL_DISCOUNT);
