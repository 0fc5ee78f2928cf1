import * as z from 'zod';
import {MAX_ADDRESS_LENGTH, MAX_LABEL_LENGTH, MAX_REASON_LENGTH} from '../policy';
import {idSchema} from './basics';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

/** As much of an address as an offer shows. `area` is a barangay or a district. */
export const localitySchema = z.object({
  city: z.string().max(40),
  area: z.string().max(80).nullable(),
});
export type Locality = z.infer<typeof localitySchema>;

export const addressSchema = z.object({
  id: idSchema,
  label: z.string().trim().min(1).max(MAX_LABEL_LENGTH),
  /** The customer's own words: unit, building and street. */
  text: z.string().trim().min(1).max(MAX_ADDRESS_LENGTH),
  /** Building access: the guard's rules, parking. */
  notes: z.string().trim().max(MAX_REASON_LENGTH),
  ...pointSchema.shape,
  ...localitySchema.shape,
  /** The customer never placed or confirmed the pin. */
  approximate: z.boolean(),
});
export type Address = z.infer<typeof addressSchema>;

export const localityText = ({city, area}: Locality): string => (area ? `${area}, ${city}` : city);

/** The customer's own words, followed by the area and the city unless those already name them. */
export function addressText({text, area, city}: Address): string {
  const unsaid = (name: string | null) => name && !text.toLowerCase().includes(name.toLowerCase());
  return [text, ...[area, city].filter(unsaid)].join(', ');
}
