import {CASE_KINDS, type CaseKind} from '../model/caseKinds';

const UNMATCHED: CaseKind[] = ['unmatched', 'lateWithdrawal'];
const MONEY: CaseKind[] = ['quoteUnpaid', 'refundStuck', 'captureStuck', 'paymentStuck'];

/** The filters of Needs attention. */
export const CASE_GROUPS = {
  all: [...CASE_KINDS],
  unmatched: UNMATCHED,
  money: MONEY,
  other: CASE_KINDS.filter(kind => ![...UNMATCHED, ...MONEY].includes(kind)),
};
export type CaseGroup = keyof typeof CASE_GROUPS;

/** Money owed to a customer stays before staff until the gateway has returned it. */
export const canBeClosed = (kind: CaseKind): boolean => kind !== 'refundStuck';
