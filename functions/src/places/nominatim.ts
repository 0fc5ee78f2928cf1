import * as z from 'zod';
import type {Point} from '../../../domain/model/address';
import {logFailure} from '../core/log';

/** Someone is typing, and the gazetteer's answer is waiting behind this one. */
const PATIENCE_MS = 2000;
const MAX_STREETS = 5;
/** Metro Manila's west, south, east and north. */
const VIEWBOX = '120.90,14.34,121.14,14.79';
/** Nominatim finds nothing for a text that has parts which are on no map. */
const WITHIN_BUILDING =
  /\b(unit|room|rm|apt|tower|blk|block|lot|phase)\.? ?([a-z]?-?\d[\w-]*|[a-z])\b|\b\d+(\/?f|(st|nd|rd|th) floor)\b/gi;

const name = z.string().optional();
const addressSchema = z.object({road: name, city: name, town: name, municipality: name});
const searchSchema = z.array(
  z.object({lat: z.coerce.number(), lon: z.coerce.number(), address: addressSchema}),
);
/** Where it knows nothing, as at sea, it answers with an `error` and no address. */
const reverseSchema = z.object({address: addressSchema.optional()});

export interface Street extends Point {
  street: string;
  town?: string;
}

/** Streets are an extra, so a failure is logged and answered with null. */
async function ask<Reply>(
  server: string,
  path: string,
  query: Record<string, string>,
  schema: z.ZodType<Reply>,
): Promise<Reply | null> {
  const params = new URLSearchParams({...query, format: 'jsonv2', addressdetails: '1'});
  try {
    const response = await fetch(`${server.replace(/\/$/, '')}/${path}?${params}`, {
      signal: AbortSignal.timeout(PATIENCE_MS),
    });
    if (!response.ok) throw Object.assign(new Error('Refused'), {code: response.status});
    return schema.parse(await response.json());
  } catch (error) {
    logFailure('Nominatim failed', {path}, error);
    return null;
  }
}

export async function searchStreets(server: string, text: string): Promise<Street[]> {
  const q = text
    .replace(WITHIN_BUILDING, '')
    .split(',')
    .map(part => part.trim())
    .filter(Boolean)
    .join(', ');
  if (!q) return [];
  const query = {q, countrycodes: 'ph', viewbox: VIEWBOX, bounded: '1', limit: `${MAX_STREETS}`};
  const places = (await ask(server, 'search', query, searchSchema)) ?? [];
  return places.flatMap(({lat, lon, address: {road, city, town, municipality}}) =>
    road ? {street: road, town: city ?? town ?? municipality, lat, lng: lon} : [],
  );
}

export async function streetAt(server: string, {lat, lng}: Point): Promise<string | null> {
  const place = await ask(server, 'reverse', {lat: `${lat}`, lon: `${lng}`}, reverseSchema);
  return place?.address?.road ?? null;
}
