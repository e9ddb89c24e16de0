import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { renderApp, tap } from './support';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));

test('a ready-made plan is copied, and a dropped stop keeps its new place', async () => {
  const { storage } = renderApp();
  await tap('Plan', 'tab');
  await tap('Add to my plan: Classic first day');
  await screen.findAllByTestId('stop');

  const savedIds = () => storage.read('routes')[0].days[0].stops.map(({ id }) => id);
  const [first, second, ...rest] = savedIds();
  const data = [second, first, ...rest];
  fireEvent(screen.UNSAFE_getByType(DraggableFlatList), 'dragEnd', { from: 1, to: 0, data });
  await waitFor(() => expect(savedIds()).toEqual(data));
});

test("the day chosen in this phone's own picker is saved as a plain date", async () => {
  const { storage } = renderApp();
  await tap('Plan', 'tab');
  await tap('New route');
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Our weekend');
  await tap('First day: Not set');

  const picker = await waitFor(() =>
    Platform.OS === 'ios'
      ? screen.UNSAFE_getByType(DateTimePicker).props
      : DateTimePickerAndroid.open.mock.lastCall[0],
  );
  await act(async () => picker.onValueChange({}, new Date(2027, 5, 2, 23, 59)));
  await tap('Save');
  await waitFor(() =>
    expect(storage.read('routes')).toMatchObject([{ name: 'Our weekend', startDate: '2027-06-02' }]),
  );
});
