/**
 * A stand-in payment gateway. Like the real ones, it holds only cards, keeps a page payable for
 * hours, finishes refunds later, and signs its webhooks.
 */
import {createHmac, timingSafeEqual} from 'node:crypto';
import type {GatewayReport, RefundStatus} from '../../domain/model/payment';
import {DAY, HOUR} from '../../domain/time';
import type * as ports from '../../functions/src/core/ports';
import {GatewayRefusal} from '../../functions/src/core/ports';

const PAGE_LIFE = 4 * HOUR;
const HOLD_LIFE = 6 * DAY;
const REFUND_WINDOWS = {card: 60 * DAY, grabpay: 90 * DAY, gcash: 180 * DAY};
const SIGNING_KEY = 'stand-in-gateway';
const SIGNATURE_HEADER = 'x-gateway-signature';

export interface LedgerEntry extends ports.CheckoutRequest {
  state: GatewayReport['state'];
  createdAt: number;
  paidAt: number | null;
  refunds: {key: string; amount: number; status: RefundStatus}[];
  /** Each movement of money, once it is final. */
  moves: {type: 'hold' | 'capture' | 'release' | 'refund'; amount: number}[];
}

export interface Ledger {
  /** Changes an entry atomically. `change` may run more than once. */
  update(
    paymentId: string,
    change: (entry: LedgerEntry | null) => LedgerEntry | null,
  ): Promise<LedgerEntry | null>;
  all(): Promise<LedgerEntry[]>;
}

export interface Webhook {
  body: string;
  headers: Record<string, string>;
}

interface GatewayOptions {
  ledger: Ledger;
  clock: ports.Clock;
  pageUrl: (paymentId: string) => string;
  deliver: (webhook: Webhook) => Promise<unknown>;
  /** How a refund that was just accepted, or is asked about again, turns out. */
  refundOutcome?: () => RefundStatus;
}

const sign = (body: string | Buffer) => createHmac('sha256', SIGNING_KEY).update(body).digest();

export const signedWebhook = (report: GatewayReport): Webhook => {
  const body = JSON.stringify(report);
  return {body, headers: {[SIGNATURE_HEADER]: sign(body).toString('hex')}};
};

const reportOf = ({paymentId, amount, state, paidAt, refunds}: LedgerEntry): GatewayReport => ({
  ...{paymentId, amount, state, paidAt},
  providerRef: `pay_${sign(paymentId).toString('hex').slice(0, 12)}`,
  refunds: Object.fromEntries(refunds.map(({key, status}) => [key, status])),
});

const STATE_AFTER = {hold: 'held', capture: 'paid', release: 'released'} as const;

function move(entry: LedgerEntry, type: keyof typeof STATE_AFTER): void {
  entry.state = STATE_AFTER[type];
  entry.moves.push({type, amount: entry.amount});
}

function demand(condition: unknown, complaint: string): asserts condition {
  if (!condition) throw new GatewayRefusal(complaint);
}

export function createGateway(options: GatewayOptions) {
  const {ledger, clock, pageUrl, deliver, refundOutcome = () => 'done'} = options;

  async function edit(id: string, change?: (entry: LedgerEntry, now: number) => void) {
    const now = await clock.now();
    return ledger.update(id, entry => {
      if (!entry) return null;
      if (entry.state === 'open' && now >= entry.createdAt + PAGE_LIFE) entry.state = 'declined';
      if (entry.state === 'held' && now >= (entry.paidAt ?? 0) + HOLD_LIFE) move(entry, 'release');
      change?.(entry, now);
      return entry;
    });
  }

  /** The webhook goes out before the reply does, as it can from a real gateway. */
  async function act(id: string, change: (entry: LedgerEntry, now: number) => void) {
    let changed = false;
    const entry = await edit(id, (current, now) => {
      const before = JSON.stringify(current);
      change(current, now);
      changed = before !== JSON.stringify(current);
    });
    demand(entry, 'No such payment');
    if (changed) await deliver(signedWebhook(reportOf(entry))).catch(() => {});
    return reportOf(entry);
  }

  const endHold =
    (type: 'capture' | 'release') =>
    ({paymentId, amount}: ports.MoneyRequest) =>
      act(paymentId, entry => {
        demand(type === 'release' || amount === entry.amount, 'Only a whole hold can be captured');
        if (entry.state === 'held') move(entry, type);
        demand(entry.state === STATE_AFTER[type], `The payment is ${entry.state}`);
      });

  const service: ports.PaymentService = {
    async createCheckout(request) {
      const createdAt = await clock.now();
      demand(request.amount > 0, 'The amount must be positive');
      await ledger.update(
        request.paymentId,
        entry =>
          entry ?? {...request, state: 'open', createdAt, paidAt: null, refunds: [], moves: []},
      );
      return {url: pageUrl(request.paymentId)};
    },
    lookUp: id => edit(id).then(entry => entry && reportOf(entry)),
    capture: endHold('capture'),
    release: endHold('release'),
    async refund({paymentId, key, amount}) {
      const accepted = await edit(paymentId, (entry, now) => {
        if (entry.refunds.some(refund => refund.key === key)) return;
        const promised = entry.refunds.filter(({status}) => status !== 'failed');
        const left = promised.reduce((rest, refund) => rest - refund.amount, entry.amount);
        demand(entry.state === 'paid' && amount <= left, 'That much was not paid');
        demand(now < (entry.paidAt ?? 0) + REFUND_WINDOWS[entry.method], 'Too late for a refund');
        entry.refunds.push({key, amount, status: 'pending'});
      });
      demand(accepted, 'No such payment');
      const outcome = refundOutcome();
      await act(paymentId, entry => {
        const refund = entry.refunds.find(each => each.key === key && each.status === 'pending');
        if (refund) refund.status = outcome;
        if (refund && outcome === 'done') entry.moves.push({type: 'refund', amount: refund.amount});
      });
      return reportOf(accepted);
    },
    async readWebhook(body, headers) {
      const given = Buffer.from(String(headers[SIGNATURE_HEADER]), 'hex');
      const genuine = given.length === 32 && timingSafeEqual(given, sign(body));
      return genuine ? (JSON.parse(body.toString()) as GatewayReport) : null;
    },
  };

  return {
    service,
    entry: (id: string) => edit(id),
    entries: () => ledger.all(),
    /** What the customer does on the page. */
    decide: (id: string, decision: 'pay' | 'decline') =>
      act(id, (entry, now) => {
        if (entry.state !== 'open') return;
        if (decision === 'decline') return void (entry.state = 'declined');
        entry.paidAt = now;
        move(entry, entry.method === 'card' ? 'hold' : 'capture');
      }),
  };
}

export type Gateway = ReturnType<typeof createGateway>;
