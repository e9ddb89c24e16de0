import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { memoryStorage, renderApp, RETURNING_VISITOR, tap } from './support';

// jest-expo lacks this library's Android modules.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual<object>('expo-notifications/build/Notifications.types'),
  ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getPermissionsAsync: async () => ({ status: 'granted' }),
  requestPermissionsAsync: async () => ({ status: 'granted' }),
  getLastNotificationResponse: () => null,
  setNotificationChannelAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
}));

test('a kept reply shows its times in Istanbul time, on either side of midnight', async () => {
  const posting = {
    flag: 'red',
    postedAt: '2027-05-10T16:00:00Z',
    validFrom: '2027-05-11T02:00:00Z',
    validUntil: '2027-05-11T16:40:00Z',
  };
  const checkedAt = '2027-05-10T21:05:00Z';
  const value = ['A', 'B', 'C'].map((sector) => ({ sector, checkedAt, postings: [posting], history: [] }));
  const lastValues = { balloonStatus: { value, at: Date.parse(checkedAt) } };
  renderApp({
    now: '2027-05-10T21:30:00Z',
    storage: memoryStorage({ settings: RETURNING_VISITOR, lastValues }),
  });
  await tap('Balloons', 'tab');

  expect(await screen.findByText('05:00–19:40 · posted 10 May, 19:00 · checked 00:05')).toBeOnTheScreen();
  expect(screen.getByText('You are offline. Last updated 00:05.')).toBeOnTheScreen();
});

test('the evening alert is scheduled by instant, which both platforms accept', async () => {
  renderApp({ now: '2027-05-10T07:00:00Z' });
  await tap('Balloons', 'tab');
  fireEvent(await screen.findByLabelText('Evening outlook'), 'valueChange', true);

  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(14));
  expect(jest.mocked(Notifications.scheduleNotificationAsync).mock.calls[0]?.[0].trigger).toEqual({
    type: 'date',
    date: Date.parse('2027-05-10T17:00:00Z'),
    channelId: 'balloons',
  });
});
