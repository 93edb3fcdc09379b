import {mapValues} from 'es-toolkit';
import {DEFAULT_PORTS, EMULATOR_HOST, PROJECT_ID, type Ports} from './address';

export function getPortOffset(): number {
  return Number(process.env.AXLEPORT_PORT_OFFSET ?? 0);
}

/** The default ports, each shifted by AXLEPORT_PORT_OFFSET. */
export function getPorts(): Ports {
  return mapValues(DEFAULT_PORTS, port => port + getPortOffset());
}

/** Points the Admin SDK of this process and its children at the emulators, and keeps it off the network. */
export function exportEmulatorVariables(): void {
  const ports = getPorts();
  Object.assign(process.env, {
    GCLOUD_PROJECT: PROJECT_ID,
    FIRESTORE_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${EMULATOR_HOST}:${ports.auth}`,
    METADATA_SERVER_DETECTION: 'none',
  });
}
