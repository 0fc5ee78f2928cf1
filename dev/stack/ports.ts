import {REGION} from '../../domain/api/region';
import config from '../../firebase.dev.json';

export const HOST = '127.0.0.1';

/** The `demo-` prefix keeps the emulators from reaching for a real project. */
export const PROJECT_ID = 'demo-ginhawa';

const {auth, firestore, functions, hub, logging, eventarc, tasks} = config.emulators;

export const DEV_PORTS = {
  web: 5173,
  auth: auth.port,
  firestore: firestore.port,
  firestoreSocket: firestore.websocketPort,
  functions: functions.port,
  hub: hub.port,
  logging: logging.port,
  eventarc: eventarc.port,
  tasks: tasks.port,
};

export type StackPorts = typeof DEV_PORTS;

export const webUrl = (ports: StackPorts): string => `http://${HOST}:${ports.web}/`;

export const functionUrl = (ports: StackPorts, name: string): string =>
  `http://${HOST}:${ports.functions}/${PROJECT_ID}/${REGION}/${name}`;
