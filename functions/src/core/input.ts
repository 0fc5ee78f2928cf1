import type * as z from 'zod';
import {refuse} from '../../../domain/refusal';

/** The largest real request, a category with every list full, has about 7,000 values. */
const MAX_VALUES = 10_000;
const MAX_DEPTH = 10;

/** NUL, and half of an emoji as a length limit can leave it, which is not valid UTF-8. */
const BROKEN_TEXT = /[\0\p{Surrogate}]/gu;

/** Mends a request's texts, and stops at once if it is too big to be worth parsing. */
export function tidy(request: unknown): unknown {
  let values = 0;
  function visit(value: unknown, depth: number): unknown {
    values += 1;
    if (values > MAX_VALUES || depth > MAX_DEPTH) refuse('badInput', {field: 'request'});
    if (typeof value === 'string') return value.replace(BROKEN_TEXT, '');
    if (typeof value !== 'object' || value === null) return value;
    return Array.isArray(value)
      ? value.map(item => visit(item, depth + 1))
      : Object.fromEntries(
          Object.entries(value).map(([key, item]) => [key, visit(item, depth + 1)]),
        );
  }
  return visit(request, 0);
}

export function parse<T>(schema: z.ZodType<T>, value: unknown): T {
  const parsed = schema.safeParse(value);
  if (parsed.success) return parsed.data;
  const [issue] = parsed.error.issues;
  const field = String(issue?.path[0] ?? 'request');
  return issue?.code === 'too_big' && issue.origin === 'string'
    ? refuse('tooLong', {field, max: Number(issue.maximum)})
    : refuse('badInput', {field});
}
