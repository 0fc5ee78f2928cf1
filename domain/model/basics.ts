import * as z from 'zod';

/**
 * One path segment. Firestore reserves names that start and end with two underscores, and since ids
 * are also keys of objects, none is a name that every object has, such as `constructor`.
 */
export const idSchema = z
  .string()
  .regex(/^(?!__)[\w-]{1,128}$/)
  .refine(id => !(id in Object.prototype));
/** Made by the app for a request that must not take effect twice. */
export const requestIdSchema = idSchema.max(40);
/** Epoch milliseconds, up to the year 2100. */
export const instantSchema = z.int().min(0).max(4_102_444_800_000);
export const daySchema = z.iso.date();
export const centavosSchema = z.int().min(0).max(10_000_000_00);

export const genderSchema = z.enum(['woman', 'man']);
export type Gender = z.infer<typeof genderSchema>;

export interface PhotoLimits {
  side: number;
  bytes: number;
}
export const PHOTO_LIMITS: PhotoLimits = {side: 1280, bytes: 300_000};
export const PORTRAIT_LIMITS: PhotoLimits = {side: 256, bytes: 30_000};

/** A JPEG in base64, with no `data:` prefix. */
const jpeg = ({bytes}: PhotoLimits) =>
  z
    .string()
    .max((bytes / 3) * 4)
    .regex(/^\/9j\/[A-Za-z0-9+/]+={0,2}$/);
export const photoSchema = jpeg(PHOTO_LIMITS);
export const portraitSchema = jpeg(PORTRAIT_LIMITS);
