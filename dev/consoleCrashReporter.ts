import type {CrashReporter} from '../src/services/types';

export const consoleCrashReporter: CrashReporter = {
  setUserId: () => {},
  reportError: console.error,
  reportFailedCall: console.info,
};
