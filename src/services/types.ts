import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type {Auth} from 'firebase/auth';
import type {Firestore} from 'firebase/firestore';
import type {Functions} from 'firebase/functions';
import type {ComponentType} from 'react';
import type {CalendarDate, Timestamp} from '../../domain/core/dates';
import type {EncodedFile} from '../../domain/core/files';
import type {ImageFile} from '../../domain/media/records';
import type {RecordLink} from '../../domain/registry/records';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export interface MediaStore {
  /** Returns the key of the stored file. */
  put(file: ImageFile): Promise<string>;
  /** Returns a URI that an Image can show. */
  get(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}

export type PhotoSource = 'camera' | 'gallery';

export type PhotoPickResult =
  {status: 'picked'; file: ImageFile} | {status: 'cancelled' | 'denied' | 'unavailable'};

export interface PhotoPicker {
  /** The picked photo is already scaled down for upload. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** True when camera access is known to be denied. Never prompts. */
  isCameraDenied(): Promise<boolean>;
}

export interface ShareRequest {
  file?: EncodedFile;
  subject?: string;
  message?: string;
}

export interface Sharer {
  /** Resolves to false when the user cancels. */
  share(request: ShareRequest): Promise<boolean>;
  /** Opens the mail app with a prepared message. Resolves to false when the user cancels. */
  composeEmail(request: ShareRequest & {recipient: string}): Promise<boolean>;
}

export interface ScheduledReminder {
  id: string;
  title: string;
  body: string;
  fireAt: Timestamp;
  source: RecordLink;
}

export interface ReminderScheduler {
  /** Replaces all pending notifications. Does nothing when notifications are denied. */
  replaceReminders(reminders: ScheduledReminder[], channelName: string): Promise<void>;
  /** Reports taps, including the one that launched the app. Returns the unsubscribe function. */
  subscribeToTaps(onTap: (source: RecordLink) => void): () => void;
}

export interface CrashReporter {
  setUserId(userId: string | null): void;
  reportError(error: unknown): void;
  reportFailedCall(operationName: string, errorCode: string): void;
}

export interface CalendarProps {
  label: string;
  value: CalendarDate;
  onChange: (date: CalendarDate) => void;
  onClose: () => void;
}

/** Everything that the app needs from its platform. Each entry point supplies its own set. */
export interface AppServices {
  firebase: FirebaseClients;
  /** The base URL of the `storefront` function. */
  storefrontUrl: string;
  storage: AsyncStorage;
  mediaStore: MediaStore;
  photoPicker: PhotoPicker;
  sharer: Sharer;
  reminderScheduler: ReminderScheduler;
  crashReporter: CrashReporter;
  /** Resolves to null when the user cancels. Throws `core.fileTooLarge` before reading a file over `maxBytes`. */
  pickSpreadsheet(maxBytes: number): Promise<EncodedFile | null>;
  /** Renders `html` on A4 pages. `baseName` has no extension. */
  renderPdf(html: string, baseName: string): Promise<EncodedFile>;
  openUrl(url: string): Promise<void>;
  openSettings(): Promise<void>;
  /** Mounted while a date is being picked. */
  Calendar: ComponentType<CalendarProps>;
}
