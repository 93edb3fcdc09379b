import {create} from 'zustand';
import type {RecordLink} from '../../domain/registry/records';
import type {ScheduledReminder, ShareRequest} from '../../src/services/types';

export interface DeviceSwitches {
  isOffline: boolean;
  isCameraDenied: boolean;
  areNotificationsDenied: boolean;
  doUploadsFail: boolean;
}

interface DeviceState extends DeviceSwitches {
  /** What the app handed to the share sheet or the mail app. */
  shares: (ShareRequest & {recipient?: string})[];
  openedUrls: string[];
  pendingWriteCount: number;
  reminders: ScheduledReminder[];
  tapReminder?: (source: RecordLink) => void;
}

/** The simulated phone that the browser stand-ins act on. */
export const useDeviceStore = create<DeviceState>(() => ({
  isOffline: false,
  isCameraDenied: false,
  areNotificationsDenied: false,
  doUploadsFail: false,
  shares: [],
  openedUrls: [],
  pendingWriteCount: 0,
  reminders: [],
}));

declare global {
  interface Window {
    /** Lets browser journeys set and inspect the simulated phone. */
    deviceStore: typeof useDeviceStore;
  }
}

window.deviceStore = useDeviceStore;
