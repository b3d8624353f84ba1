import {screen} from '@testing-library/react-native';
import {
  listReleases,
  readFixture,
} from '../../server/testing/fixtures/releases';
import {savedSignIn} from '../services/savedSignIn';
import {withRealServer} from '../testing/realServer';
import {
  addressesFor,
  followLink,
  openByLink,
  tour,
  travelTo,
} from '../testing/tour';

const {accounts, ids, madeAt} = readFixture(
  listReleases().at(-1)!,
  'release.json',
);

withRealServer();
beforeAll(() => travelTo(madeAt));

test.each([
  ['signed-out', 'signedOut'],
  ['diver', undefined],
  ['operator', 'operator'],
  ['editor', 'editor'],
] as const)(
  'every %s screen opens from a link with no error or warning',
  async (role, access) => {
    if (accounts[role]) {
      await savedSignIn.write(accounts[role]);
    }
    expect(await tour(addressesFor(access, ids))).toEqual({});
  },
  240_000,
);

test('a link leads to its own screen, and a broken one is noticed', async () => {
  await savedSignIn.write(accounts.diver);
  await openByLink(`destinations/${ids.destination}`);
  expect(screen.getByRole('heading', {name: 'Sample Atoll'})).toBeVisible();
  await followLink('logbook');
  expect(screen.getByRole('button', {name: 'Add dive'})).toBeVisible();
  expect(await followLink('nowhere')).toEqual(['Page not found']);
});
