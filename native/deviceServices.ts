import {Linking} from 'react-native';
import type {AppServices} from '../src/services/types';
import {Calendar} from './Calendar';
import {photoPicker} from './photoPicker';
import {pickSpreadsheet} from './pickSpreadsheet';
import {createReminderScheduler} from './reminderScheduler';
import {renderPdf} from './renderPdf';
import {sharer} from './sharer';
import {storage} from './storage';

/** The services that depend on the phone alone, not on a Firebase project. */
export const deviceServices = {
  storage,
  photoPicker,
  sharer,
  reminderScheduler: createReminderScheduler(),
  pickSpreadsheet,
  renderPdf,
  openUrl: url => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  Calendar,
} satisfies Partial<AppServices>;
