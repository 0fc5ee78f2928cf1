/** What can need staff, most urgent first. */
export const CASE_KINDS = [
  'report',
  'proLate',
  'lateWithdrawal',
  'lateCancellation',
  'unmatched',
  'help',
  'proIneligible',
  'quoteUnpaid',
  'quoteUnanswered',
  'unfinished',
  'returnLate',
  'refundStuck',
  'captureStuck',
  'paymentStuck',
] as const;
export type CaseKind = (typeof CASE_KINDS)[number];
