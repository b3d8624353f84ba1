// Run by `npm run fixtures`: uses the app, and saves what it leaves on the phone.
import {writeFileSync} from 'node:fs';
import {toDetails} from '@dive/domain/rules/logbook/details';
import {withChange} from '@dive/domain/rules/logbook/device';
import {waitFor} from '@testing-library/react-native';
import {
  currentVersion,
  fixtureFile,
  readFixture,
} from '../../server/testing/fixtures/releases';
import {chooseLanguage} from '../services/language';
import {randomId} from '../services/randomId';
import {createAppStore} from '../store';
import {api} from '../store/api';
import {itemPut} from '../store/cart';
import {downloadDestination} from '../store/guideDownloads';
import {logbookChanged, selectLogbook} from '../store/logbookStorage';
import {signIn, startApp} from '../store/session';
import {selectWallet} from '../store/wallet';
import {selectSync} from '../store/logbook';
import {readPhone} from './phoneStore';
import {withRealServer} from './realServer';
import {addressesFor, tour, travelTo} from './tour';

const version = currentVersion();
const {accounts, ids, madeAt, password} = readFixture(version, 'release.json');

const CART_LINE = {
  shop: {id: ids.centre, name: 'Sample Centre', currency: 'USD'},
  item: {
    gearItemId: ids.gearItem,
    productId: ids.product,
    name: 'Wetsuit',
    size: 'M',
    category: 'wetsuit',
    photoId: null,
    unitPrice: 1500,
    mode: 'rent',
    qty: 2,
    startDate: '2027-05-10',
    endDate: '2027-05-12',
  },
} as const;

const UNSENT_DIVE = toDetails(
  {date: '2027-02-28', siteText: 'Unsent reef', bottomMin: 51, maxDepthM: 12},
  null,
);

withRealServer();

test(`makes the phone's fixture for ${version}`, async () => {
  travelTo(madeAt);
  const {dispatch, getState} = createAppStore();
  await dispatch(startApp);
  await chooseLanguage('en');
  await dispatch(signIn({email: accounts.diver.user.email, password}));
  await dispatch(downloadDestination(ids.destination));
  dispatch(itemPut(CART_LINE));
  await waitFor(() => {
    expect(selectWallet(getState()).copy).toBe('complete');
    expect(selectSync(getState()).run).toBeUndefined();
  });
  expect(await tour(addressesFor(undefined, ids))).toEqual({});

  const book = selectLogbook(getState());
  dispatch(
    logbookChanged(withChange(book, randomId(), UNSENT_DIVE, Date.now())),
  );
  dispatch(api.util.resetApiState());
  const phone = await waitFor(async () => {
    const held = await readPhone();
    expect(JSON.stringify(held.rows)).toContain(UNSENT_DIVE.siteText);
    return held;
  });
  writeFileSync(
    fixtureFile(version, 'phone.json'),
    `${JSON.stringify(phone, null, 2)}\n`,
  );
}, 240_000);
