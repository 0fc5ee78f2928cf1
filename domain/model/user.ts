import * as z from 'zod';
import {languageSchema} from '../language';
import {MAX_NAME_LENGTH} from '../policy';
import {idSchema, instantSchema} from './basics';
import type {Contact, ContactKind} from './contact';

export const roleSchema = z.enum(['customer', 'pro', 'staff']);
export type Role = z.infer<typeof roleSchema>;

export const nameSchema = z
  .string()
  .overwrite(name => name.trim().replace(/\s+/g, ' '))
  .min(1)
  .max(MAX_NAME_LENGTH);

export const userSchema = z.object({
  id: idSchema,
  role: roleSchema,
  /** Empty until a new user has given it. */
  name: z.string(),
  photo: z.string().nullable(),
  language: languageSchema,
  /** E.164, and always proved by a code. */
  phone: z.string().nullable(),
  email: z.string().nullable(),
  emailProved: z.boolean(),
  /** Epoch seconds. A token outlives its revocation, so older sign-ins are refused by this. */
  sessionsFrom: z.int(),
  createdAt: instantSchema,
  deletedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

/** The phone and the e-mail that this user has proved by code. */
export const provedContacts = ({phone, email, emailProved}: User): Contact[] => [
  ...(phone ? [{kind: 'phone', value: phone} as const] : []),
  ...(email && emailProved ? [{kind: 'email', value: email} as const] : []),
];

/**
 * An account passes to whoever first proves its e-mail. A phone on it would let the earlier holder
 * collect a custom token beforehand, and Firebase can't revoke one of those for an hour.
 */
export const mustConfirmEmailFirst = ({email, emailProved}: User, adding: ContactKind): boolean =>
  adding === 'phone' && email !== null && !emailProved;
