import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// The React Native build exports this function, but the package's published types omit it.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const storage = createAsyncStorage('axleport');

export const authPersistence = getReactNativePersistence(storage);
