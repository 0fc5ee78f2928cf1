import * as z from 'zod';

export const LANGUAGES = ['en', 'fil'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Words that are data, such as a service's name, in both languages. */
export const wordingSchema = z.object({en: z.string().max(600), fil: z.string().max(600)});
export type Wording = z.infer<typeof wordingSchema>;
