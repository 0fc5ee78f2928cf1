import type {chatActions} from '../../../domain/api/chat';
import {hangUp, pickUp, signal, stayOn} from '../../../domain/calls';
import type {Handlers} from '../core/context';
import {changeCall, lineFor, placeCall} from './calls';
import {report} from './report';

export const chatHandlers: Handlers<typeof chatActions> = {
  report,
  async ring(context, {bookingId, callId}) {
    const call = await placeCall(context, bookingId, callId);
    return lineFor(context, call.id);
  },
  async pickUp(context, {callId}) {
    await changeCall(context, callId, pickUp);
    return lineFor(context, callId);
  },
  signal: (context, {callId, sdp}) =>
    changeCall(context, callId, (...side) => signal(...side, sdp)),
  stayOn: (context, {callId}) => changeCall(context, callId, stayOn),
  hangUp: (context, {callId, dropped}) =>
    changeCall(context, callId, (...side) => hangUp(...side, dropped)),
};
