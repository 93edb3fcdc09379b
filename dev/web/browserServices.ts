import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {browserLocalPersistence} from 'firebase/auth';
import {disableNetwork, enableNetwork, type Firestore} from 'firebase/firestore';
import {assertFileSize} from '../../domain/core/files';
import {createFirestoreMediaStore} from '../../native/firestoreMediaStore';
import type {
  AppServices,
  PhotoPicker,
  ReminderScheduler,
  ShareRequest,
} from '../../src/services/types';
import {consoleCrashReporter} from '../consoleCrashReporter';
import {getFunctionUrl} from '../emulators/address';
import {connectClients} from '../emulators/connectClients';
import {BrowserCalendar} from './BrowserCalendar';
import {chooseFile, downloadFile, encodeFile, scalePhoto} from './browserFiles';
import {useDeviceStore} from './deviceStore';

const {getState: getDevice, setState: setDevice} = useDeviceStore;

const photoPicker: PhotoPicker = {
  isCameraDenied: () => Promise.resolve(getDevice().isCameraDenied),
  async pickPhoto(source) {
    if (source === 'camera' && getDevice().isCameraDenied) {
      return {status: 'denied'};
    }
    const file = await chooseFile('image/*');
    return file ? {status: 'picked', file: await scalePhoto(file)} : {status: 'cancelled'};
  },
};

const reminderScheduler: ReminderScheduler = {
  replaceReminders: reminders =>
    Promise.resolve(setDevice({reminders: getDevice().areNotificationsDenied ? [] : reminders})),
  subscribeToTaps(onTap) {
    setDevice({tapReminder: onTap});
    return () => setDevice({tapReminder: undefined});
  },
};

function recordShare(request: ShareRequest): Promise<boolean> {
  setDevice(({shares}) => ({shares: [...shares, request]}));
  if (request.file) {
    downloadFile(request.file);
  }
  return Promise.resolve(true);
}

function openUrl(url: string): Promise<void> {
  setDevice(({openedUrls}) => ({openedUrls: [...openedUrls, url]}));
  if (url.startsWith('http')) {
    window.open(url, '_blank', 'noopener');
  }
  return Promise.resolve();
}

/** Counts unfinished writes, because leaving a page aborts its IndexedDB transactions. */
function createObservedStorage(): AppServices['storage'] {
  const storage = createAsyncStorage('axleport');
  const setItem = storage.setItem.bind(storage);
  const changeCount = (step: number): void =>
    setDevice(({pendingWriteCount}) => ({pendingWriteCount: pendingWriteCount + step}));
  storage.setItem = (key, value) => {
    changeCount(1);
    return setItem(key, value).finally(() => changeCount(-1));
  };
  return storage;
}

function installOfflineSwitch(firestore: Firestore): void {
  const networkFetch = window.fetch.bind(window);
  window.fetch = (input, init) =>
    getDevice().isOffline
      ? Promise.reject(new TypeError('Failed to fetch'))
      : networkFetch(input, init);
  useDeviceStore.subscribe(({isOffline}, previous) => {
    if (isOffline !== previous.isOffline) {
      void (isOffline ? disableNetwork(firestore) : enableNetwork(firestore));
    }
  });
}

export function createBrowserServices(): AppServices {
  const firebase = connectClients(EMULATOR_PORTS, browserLocalPersistence);
  const mediaStore = createFirestoreMediaStore(firebase.functions);
  installOfflineSwitch(firebase.firestore);
  return {
    firebase,
    storefrontUrl: getFunctionUrl(EMULATOR_PORTS, 'storefront'),
    storage: createObservedStorage(),
    mediaStore: {
      ...mediaStore,
      put: file =>
        getDevice().doUploadsFail
          ? Promise.reject(new Error('Simulated upload failure'))
          : mediaStore.put(file),
    },
    photoPicker,
    sharer: {share: recordShare, composeEmail: recordShare},
    reminderScheduler,
    crashReporter: consoleCrashReporter,
    async pickSpreadsheet(maxBytes) {
      const file = await chooseFile('.csv,.tsv,.txt,.xlsx');
      assertFileSize(file?.size ?? 0, maxBytes);
      return file && encodeFile(file);
    },
    // A page cannot write a PDF, so the stand-in hands over the HTML, which the browser can print to one.
    renderPdf: (html, baseName) =>
      encodeFile(new File([html], `${baseName}.html`, {type: 'text/html'})),
    openUrl,
    openSettings: () => openUrl('app-settings:'),
    Calendar: BrowserCalendar,
  };
}
