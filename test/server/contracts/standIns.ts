/** The stand-ins as sandboxes. An operator's own module has the same shape. */
import {stackPorts} from '../../../dev/stack/environment';
import {createGateway} from '../../../dev/standIns/gateway';
import {standInsOn} from '../../../dev/standIns/onStack';
import {createServerWorld, memoryLedger} from '../../support/serverWorld';

export function openGateway() {
  const webhooks = [];
  const gateway = createGateway({
    ledger: memoryLedger(),
    clock: {now: async () => Date.now()},
    pageUrl: id => `https://gateway.example/${id}`,
    deliver: async webhook => webhooks.push(webhook),
  });
  return {
    service: gateway.service,
    visitPage: ({paymentId}, decision) => gateway.decide(paymentId, decision),
    webhooks: async () => webhooks,
  };
}

export function openSms() {
  const {db, close} = createServerWorld();
  const {ports, inbox} = standInsOn(db, stackPorts());
  return {
    service: ports.sms,
    number: '+639171234567',
    textsTo: async number => (await inbox()).filter(({to}) => to === number).map(({text}) => text),
    close,
  };
}
