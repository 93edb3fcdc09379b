import {DEFAULT_REGION} from '../../domain/core/protocol';

export const PROJECT_ID = 'demo-axleport';
export const EMULATOR_HOST = '127.0.0.1';

export const DEFAULT_PORTS = {
  app: 5173,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

export type Ports = typeof DEFAULT_PORTS;

export function getFunctionUrl(ports: Ports, functionName: string, host = EMULATOR_HOST): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${DEFAULT_REGION}/${functionName}`;
}
