import DateTimePicker from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {BackHandler, Platform} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Calendar} from '../../native/Calendar';
import {OverlayHost} from '../../src/components/overlays/OverlayHost';
import {Sheet} from '../../src/components/overlays/Sheet';
import {PHONE_METRICS} from '../support/phoneMetrics';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
}));

const onChange = jest.fn();
const onClose = jest.fn();

function renderOn(
  platform: 'ios' | 'android',
  element = <Calendar label="Due date" value="2027-03-10" onChange={onChange} onClose={onClose} />,
) {
  Platform.OS = platform;
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <OverlayHost>{element}</OverlayHost>
    </SafeAreaProvider>,
  );
}

beforeEach(() => jest.clearAllMocks());

test('Android reports the picked day as a calendar date', () => {
  renderOn('android');
  fireEvent(
    screen.UNSAFE_getByType(DateTimePicker),
    'valueChange',
    {},
    new Date(2027, 2, 12, 23, 30),
  );
  expect(onChange).toHaveBeenCalledWith('2027-03-12');
});

test('dismissing the Android dialog changes nothing', () => {
  renderOn('android');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'dismiss');
  expect([onChange.mock.calls.length, onClose.mock.calls.length]).toEqual([0, 1]);
});

test('iOS reports the picked day on Done', () => {
  renderOn('ios');
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2027, 2, 12));
  fireEvent.press(screen.getByRole('button', {name: 'Done'}));
  expect(onChange.mock.calls).toEqual([['2027-03-12']]);
});

test("Android's back button closes a sheet instead of leaving the screen", () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  renderOn('android', <Sheet title="Period" onClose={onClose} />);
  const handleBackPress = addListener.mock.calls[0][1] as () => boolean;
  expect(handleBackPress()).toBe(true);
  expect(onClose).toHaveBeenCalled();
});
