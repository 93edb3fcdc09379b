import DateTimePicker from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import {useState, type ReactNode} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {CALENDAR_DATE_FORMAT} from '../domain/core/dates';
import {LOCALE_TAGS} from '../domain/core/languages';
import {ActionBar} from '../src/components/frame/ActionBar';
import {Sheet} from '../src/components/overlays/Sheet';
import {colors} from '../src/constants/theme';
import {getLanguage, useTranslate} from '../src/locales/i18n';
import type {CalendarProps} from '../src/services/types';

/** Android's date dialog, or the iOS calendar in a sheet. */
export function Calendar({label, value, onChange, onClose}: CalendarProps): ReactNode {
  const t = useTranslate();
  const [selectedDate, setSelectedDate] = useState(() => dayjs(value).toDate());

  function applyDate(date: Date): void {
    onClose();
    onChange(dayjs(date).format(CALENDAR_DATE_FORMAT));
  }

  if (Platform.OS === 'android') {
    return (
      <DateTimePicker
        value={selectedDate}
        onValueChange={(_event, date) => applyDate(date)}
        onDismiss={onClose}
      />
    );
  }
  return (
    <Sheet
      title={label}
      onClose={onClose}
      footer={
        <ActionBar actions={[{label: t('core.done'), onPress: () => applyDate(selectedDate)}]} />
      }>
      <DateTimePicker
        value={selectedDate}
        display="inline"
        themeVariant="light"
        accentColor={colors.navy}
        locale={LOCALE_TAGS[getLanguage()]}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.calendar}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  calendar: {alignSelf: 'center'},
});
