import {createTransport} from 'nodemailer';
import {SECOND} from '../../../domain/time';
import type {MailService} from '../core/ports';
import {digest} from '../core/digest';

export interface SmtpSettings {
  host: string;
  /** 465 speaks TLS from the start. Any other port must offer STARTTLS. */
  port: number;
  /** The sender's bare address. */
  from: string;
  user?: string;
  password?: string;
  /** PEM, for a server whose certificate comes from a private authority. */
  ca?: string;
}

/** Someone is waiting for their code, so a silent server is given up on before the app gives up. */
const PATIENCE = 10 * SECOND;

export function createSmtpMail({host, port, from, user, password, ca}: SmtpSettings): MailService {
  const transport = createTransport({
    host,
    port,
    requireTLS: true,
    tls: ca ? {ca} : undefined,
    auth: user ? {user, pass: password} : undefined,
    connectionTimeout: PATIENCE,
    greetingTimeout: PATIENCE,
    socketTimeout: PATIENCE,
  });

  return {
    async send({key, to, subject, text, html}) {
      await transport.sendMail({
        from: {name: 'Ginhawa', address: from},
        to: {name: '', address: to},
        // A retry after a lost reply carries the same id, by which inboxes drop the second copy.
        messageId: `<${digest(key, to)}@${from.split('@').at(-1)}>`,
        subject,
        text,
        html,
      });
    },
  };
}
