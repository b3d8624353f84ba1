import {byQuantity} from '@dive/domain/models/conditions';
import {render, screen} from '@testing-library/react-native';
import {Provider} from 'react-redux';
import {http} from '../../services/apiClient';
import {createAppStore} from '../../store';
import {press} from '../../testing';
import {ConditionsPanel} from './ConditionsPanel';

const MINUTE = 60_000;
const TIME = '2027-05-03T07:10:00+08:00';

// A real socket would race the fake timers.
const server = jest.spyOn(http, 'request');

function serveSea(value: number) {
  const source = {kind: 'centre', name: 'Sample Centre'};
  const data = {
    current: {
      ...byQuantity(() => null),
      seaTempC: {value, kind: 'reading', time: TIME, postedAt: TIME, source},
    },
    series: [],
    tide: null,
    underwaterVisibility: {medianM: 20, logs: 9},
    updatedAt: TIME,
  };
  server.mockResolvedValue({status: 200, headers: {}, data});
}

function showPanel(store = createAppStore()) {
  render(
    <Provider store={store}>
      <ConditionsPanel siteId="reef" />
    </Provider>,
  );
  return store;
}

beforeEach(() => {
  jest.useFakeTimers({now: Date.parse(TIME)});
});

afterEach(async () => {
  // Unmounting starts the cache's expiry timer, which must not be a real one.
  await jest.advanceTimersByTimeAsync(MINUTE);
  jest.useRealTimers();
});

test('values name their source, are cached for 30 minutes, and then renew themselves', async () => {
  serveSea(0);
  const store = showPanel();
  expect(await screen.findByText('0 °C')).toBeVisible();
  expect(screen.getByText('Sample Centre, reading at 07:10')).toBeVisible();
  expect(screen.getByText(/median of 9 logs/)).toBeVisible();

  screen.unmount();
  serveSea(28);
  jest.advanceTimersByTime(20 * MINUTE);
  showPanel(store);
  expect(screen.getByText('0 °C')).toBeVisible();
  expect(server).toHaveBeenCalledTimes(1);

  jest.advanceTimersByTime(11 * MINUTE);
  expect(await screen.findByText('28 °C')).toBeVisible();
});

test('a slow call shows the cache with the banner', async () => {
  serveSea(28);
  showPanel();
  await screen.findByText('28 °C');
  server.mockReturnValue(new Promise(() => {}));
  jest.advanceTimersByTime(31 * MINUTE);
  expect(await screen.findByText(/^Offline – data from/)).toBeVisible();
  expect(screen.getByText('28 °C')).toBeVisible();
});

test('with no cache it is unavailable, until a retry works', async () => {
  server.mockResolvedValue({status: 503, headers: {}});
  showPanel();
  expect(await screen.findByText('Conditions unavailable')).toBeVisible();
  serveSea(28);
  await press('Try again');
  expect(await screen.findByText('28 °C')).toBeVisible();
});
