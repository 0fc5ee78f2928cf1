import * as z from 'zod';
import {idSchema, requestIdSchema} from '../model/basics';
import {MAX_SDP_LENGTH, type Line} from '../model/call';
import {action} from './action';

export const CHAT_REFUSALS = [
  'chatClosed',
  'callOver',
  'tooManyUnsent',
  'tooManyUnsentPhotos',
] as const;

const SIDES = ['customer', 'pro'] as const;
const ofCall = z.object({callId: requestIdSchema});

export const chatActions = {
  report: action(SIDES, z.object({bookingId: idSchema, messageId: idSchema})),
  /** If the other side is ringing already, this picks up, and the line is that of their call. */
  ring: action(SIDES, ofCall.extend({bookingId: idSchema})).returns<Line>(),
  pickUp: action(SIDES, ofCall).returns<Line>(),
  /** The callee's offer, or the caller's answer to it. */
  signal: action(SIDES, ofCall.extend({sdp: z.string().min(1).max(MAX_SDP_LENGTH)})),
  stayOn: action(SIDES, ofCall),
  /** Also declines a ring, or gives up on one. */
  hangUp: action(SIDES, ofCall.extend({dropped: z.boolean().default(false)})),
};
