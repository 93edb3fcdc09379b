import {
  AXLEPORT_REGION,
  FIREBASE_API_KEY,
  FIREBASE_APP_ID,
  FIREBASE_PROJECT_ID,
  SENTRY_DSN,
} from '@env';
import {initializeApp} from 'firebase/app';
import {initializeAuth} from 'firebase/auth';
import {getFirestore} from 'firebase/firestore';
import {getFunctions} from 'firebase/functions';
import type {ComponentType} from 'react';
import {initialWindowMetrics} from 'react-native-safe-area-context';
import App from '../App';
import {DEFAULT_REGION} from '../domain/core/protocol';
import {EmptyState} from '../src/components/states/EmptyState';
import type {AppServices} from '../src/services/types';
import {createCrashReporter} from './crashReporter';
import {deviceServices} from './deviceServices';
import {createFirestoreMediaStore} from './firestoreMediaStore';
import {authPersistence} from './storage';

function createReleaseServices(): AppServices {
  const crashReporter = createCrashReporter(SENTRY_DSN);
  const region = AXLEPORT_REGION || DEFAULT_REGION;
  const app = initializeApp({
    apiKey: FIREBASE_API_KEY,
    projectId: FIREBASE_PROJECT_ID,
    appId: FIREBASE_APP_ID,
  });
  const functions = getFunctions(app, region);
  return {
    ...deviceServices,
    crashReporter,
    firebase: {
      auth: initializeAuth(app, {persistence: authPersistence}),
      firestore: getFirestore(app),
      functions,
    },
    storefrontUrl: `https://${region}-${FIREBASE_PROJECT_ID}.cloudfunctions.net/storefront`,
    mediaStore: createFirestoreMediaStore(functions),
  };
}

export function createReleaseRoot(): ComponentType {
  const requiredSettings = [
    ['FIREBASE_API_KEY', FIREBASE_API_KEY],
    ['FIREBASE_PROJECT_ID', FIREBASE_PROJECT_ID],
    ['FIREBASE_APP_ID', FIREBASE_APP_ID],
  ];
  const missingNames = requiredSettings.filter(([, value]) => !value).map(([name]) => name);
  if (missingNames.length > 0) {
    return () => (
      <EmptyState
        icon="cog-outline"
        message={`Set ${missingNames.join(', ')} in .env and build the app again. See .env.example.`}
      />
    );
  }
  const services = createReleaseServices();
  return () => <App services={services} initialMetrics={initialWindowMetrics} />;
}
