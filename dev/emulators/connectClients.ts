import {initializeApp} from 'firebase/app';
import {connectAuthEmulator, initializeAuth, type Persistence} from 'firebase/auth';
import {connectFirestoreEmulator, getFirestore} from 'firebase/firestore';
import {connectFunctionsEmulator, getFunctions} from 'firebase/functions';
import type {FirebaseClients} from '../../src/services/types';
import {EMULATOR_HOST, PROJECT_ID, type Ports} from './address';

export function connectClients(
  ports: Ports,
  persistence: Persistence,
  host = EMULATOR_HOST,
): FirebaseClients {
  const app = initializeApp({projectId: PROJECT_ID, apiKey: 'emulator'});
  const clients = {
    auth: initializeAuth(app, {persistence}),
    firestore: getFirestore(app),
    functions: getFunctions(app),
  };
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, {disableWarnings: true});
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
