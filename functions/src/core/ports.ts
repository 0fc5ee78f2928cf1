import type {GatewayReport, PaymentMethod} from '../../../domain/model/payment';

/** The gateway's definite "no". Any other error leaves the outcome unknown. */
export class GatewayRefusal extends Error {
  override readonly name = 'GatewayRefusal';
}

export interface CheckoutRequest {
  /** Also the idempotency key: asking again gives the same page. */
  paymentId: string;
  amount: number;
  method: PaymentMethod;
  description: string;
  returnUrl: string;
}

export interface MoneyRequest {
  paymentId: string;
  /** Idempotency key. A call with an unknown outcome, or still pending, is repeated with it. */
  key: string;
  amount: number;
}

/** Amounts are centavos. Each money call answers with the payment as it then stands. */
export interface PaymentService {
  createCheckout(request: CheckoutRequest): Promise<{url: string}>;
  /** Null if the gateway never heard of it. `declined` is a page that can no longer be paid. */
  lookUp(paymentId: string): Promise<GatewayReport | null>;
  capture(request: MoneyRequest): Promise<GatewayReport>;
  release(request: MoneyRequest): Promise<GatewayReport>;
  refund(request: MoneyRequest): Promise<GatewayReport>;
  /** Null unless the signature is the gateway's. */
  readWebhook(body: Buffer, headers: WebhookHeaders): Promise<GatewayReport | null>;
}

export type WebhookHeaders = Record<string, string | string[] | undefined>;

export interface SmsService {
  /** `to` is E.164. A repeated `key` must not send a second text. */
  send(sms: {key: string; to: string; text: string}): Promise<void>;
}

export interface Mail {
  key: string;
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface MailService {
  send(mail: Mail): Promise<void>;
}

export interface Clock {
  now(): Promise<number>;
}

/** What an entry hands to the server. Whatever is left out is "not set up". */
export interface Ports {
  clock: Clock;
  payments?: PaymentService;
  sms?: SmsService;
  mail?: MailService;
  /** The web app's address, ending in a slash. */
  webUrl?: string;
  nominatimUrl?: string;
  turn?: {urls: string[]; secret: string};
}
