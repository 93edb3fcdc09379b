import {render, screen} from '@testing-library/react-native';
import {noop} from 'es-toolkit';
import {Keyboard} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {DecimalInput} from '../../src/components/inputs/numberInputs';
import {OverlayHost} from '../../src/components/overlays/OverlayHost';
import {Sheet} from '../../src/components/overlays/Sheet';
import {PHONE_METRICS} from '../support/phoneMetrics';

test('a signed decimal field brings an iOS keyboard with a minus key', () => {
  render(<DecimalInput isSigned label="Lower limit" value={null} onChange={noop} />);
  const {keyboardType, inputMode} = screen.getByLabelText('Lower limit').props;
  // An inputMode would override keyboardType.
  expect({keyboardType, inputMode}).toEqual({keyboardType: 'numbers-and-punctuation'});
});

test('opening a sheet dismisses the keyboard that would cover it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <OverlayHost>
        <Sheet title="More" onClose={noop} />
      </OverlayHost>
    </SafeAreaProvider>,
  );
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
