import * as z from 'zod';

/** Each is also the name of a field of the user. */
export const contactKindSchema = z.enum(['phone', 'email']);
export type ContactKind = z.infer<typeof contactKindSchema>;

/** A mobile number in E.164, or an e-mail address in lower case. */
export const contactSchema = z.object({kind: contactKindSchema, value: z.string()});
export type Contact = z.infer<typeof contactSchema>;

export const MAX_CONTACT_LENGTH = 254;

/** A number or an address as it was typed. The server reads it with `readContact`. */
export const typedContactSchema = z.string().max(MAX_CONTACT_LENGTH);

const emailSchema = z.email().max(MAX_CONTACT_LENGTH);

export function parseEmail(text: string): string | null {
  const plain = text.normalize('NFKC').replace(/[\u200b-\u200f\u202a-\u202e]/g, '');
  return emailSchema.safeParse(plain.trim().toLowerCase()).data ?? null;
}

/** "+63 917 123 4567". An e-mail address stays as it is. */
export const contactText = (value: string): string =>
  value.replace(/^(\+63)(\d{3})(\d{3})(\d{4})$/, '$1 $2 $3 $4');
