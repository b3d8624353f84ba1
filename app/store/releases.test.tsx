import {createHash} from 'node:crypto';
import {screen, waitFor} from '@testing-library/react-native';
import {
  listReleases,
  readFixture,
} from '../../server/testing/fixtures/releases';
import {accountPrefix, localStore} from '../services/localStore';
import {loadFile} from '../services/wallet/offlineCopy';
import {press, setOnline, standIn} from '../testing';
import {fillPhone} from '../testing/phoneStore';
import {
  addressesFor,
  followLink,
  openByLink,
  tour,
  travelTo,
} from '../testing/tour';

describe.each(listReleases())('a phone last used with %s', version => {
  const {accounts, ids, madeAt, fileDigest} = readFixture(
    version,
    'release.json',
  );
  const diverId = accounts.diver.user.id;

  beforeEach(async () => {
    travelTo(madeAt);
    await fillPhone(readFixture(version, 'phone.json'));
    standIn.setReachable(false);
  });

  // When this fails, add a local migration that reshapes or removes the rows.
  test('opens every screen with no signal', async () => {
    expect(await tour(addressesFor(undefined, ids))).toEqual({});
  }, 240_000);

  test.each([
    ['saved trips', 'trips', /Sample reef dive/],
    ['cart', 'cart', /Wetsuit/],
    ['synced dive', 'logbook', /Sample Reef/],
    ['downloaded site', `sites/${ids.site}`, /Sample Wall/],
    ['wallet', 'wallet', /Quillfeather syndrome/],
  ])('shows its %s', async (_, address, text) => {
    await openByLink(address);
    expect(await screen.findAllByText(text)).not.toEqual([]);
  });

  test('decrypts its wallet file', async () => {
    const {data} = await loadFile(diverId, ids.file);
    expect(createHash('sha256').update(data!).digest('hex')).toBe(fileDigest);
  });

  test('sends its pending dive with its token', async () => {
    await openByLink('logbook');
    expect(screen.getByText('pending sync')).toBeVisible();
    const phone = readFixture(version, 'phone.json');
    const [, id] = /logbookQueue\/(\S+)/.exec(
      Object.keys(phone.rows).join(' '),
    )!;
    standIn.reply('GET /dive-logs/changes', {
      items: [],
      revision: 1,
      checksum: 0,
    });
    setOnline(false);
    setOnline(true);
    await waitFor(() =>
      expect(standIn.calls(`PUT /dive-logs/${id}`)[0]).toMatchObject({
        body: {siteText: 'Unsent reef', bottomMin: 51},
        headers: {authorization: expect.stringMatching(/^Bearer ./)},
      }),
    );
  });

  test('gets past a saved reply that this release cannot show', async () => {
    const prefix = `${accountPrefix(diverId)}reply/`;
    const replies = await localStore.readAll<{data: object}>(prefix);
    const [key, reply] = Object.entries(replies).find(([name]) =>
      name.startsWith('booking('),
    )!;
    await localStore.write(prefix + key, {...reply, data: {id: ids.booking}});
    expect(await openByLink(`trips/${ids.booking}`)).toContain(
      'Something went wrong',
    );

    standIn.setReachable(true);
    standIn.reply(`GET /bookings/${ids.booking}`, reply.data);
    await press('Go back');
    await followLink(`trips/${ids.booking}`);
    expect(await screen.findAllByText(/Sample reef dive/)).not.toEqual([]);
  });
});
