import {render} from '@testing-library/react-native';
import {range} from 'es-toolkit';
import {Text} from '../../src/components/base/Text';
import {RowList} from '../../src/components/states/RowList';

beforeEach(() => jest.useFakeTimers());

test('a list of 10,000 rows mounts only its first screenful', () => {
  const data = range(10_000).map(index => ({id: `Row ${index}`}));
  const list = render(
    <RowList source={{data}} renderRow={row => <Text>{row.id}</Text>} empty={null} />,
  );
  expect(list.getAllByText(/^Row/).length).toBeLessThan(30);
});
