import {DEV_PORTS, HOST, type StackPorts} from './ports';

/** Points firebase-admin, in this process and in those that it starts, at a stack's emulators. */
export function joinStack(ports: StackPorts): void {
  Object.assign(process.env, {
    GINHAWA_PORTS: JSON.stringify(ports),
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}

export const stackPorts = (): StackPorts =>
  process.env.GINHAWA_PORTS ? (JSON.parse(process.env.GINHAWA_PORTS) as StackPorts) : DEV_PORTS;
