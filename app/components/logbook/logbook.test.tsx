import type {DiveLog} from '@dive/domain/models/diveLog';
import {checksumOf} from '@dive/domain/rules/logbook/merge';
import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {localStore} from '../../services/localStore';
import {
  deviceFiles,
  press,
  relaunch,
  renderApp,
  sampleUser,
  setOnline,
  standIn,
} from '../../testing';

const LOG = {
  id: '00000000-0000-4000-8000-0000000000aa',
  date: '2020-05-03',
  siteId: null,
  siteName: null,
  siteText: 'House reef',
  entryTime: null,
  bottomMin: 45,
  maxDepthM: 18,
  waterTempC: null,
  visibilityM: null,
  current: null,
  conditionsNote: '',
  notes: '',
  updatedAt: '2020-05-03T12:00:00.000Z',
  deleted: false,
};
const PUT = `PUT /dive-logs/${LOG.id}`;

function serveLogs(items: object[]) {
  standIn.handle('GET /dive-logs/changes', ({query}) => ({
    status: 200,
    body: {
      items: query.since === '0' ? items : [],
      revision: 1,
      hasMore: false,
      checksum: checksumOf(items as DiveLog[]),
    },
  }));
}

function acceptEdits() {
  standIn.handle(PUT, ({body}) => {
    const saved = {...LOG, ...(body as object)};
    // A feed without it would look like a restored backup, and get it again.
    serveLogs([saved]);
    return {status: 200, body: saved};
  });
}

async function openLogbook() {
  serveLogs([LOG]);
  await renderApp('/logbook');
  await screen.findByText('House reef');
}

async function renameSite(name: string) {
  await press(/House reef/);
  fireEvent.changeText(await screen.findByLabelText('Or type the site'), name);
  await press('Save');
}

const markClears = (mark: string | RegExp) =>
  waitFor(() => expect(screen.queryAllByText(mark).length).toBe(0));

afterEach(() => jest.restoreAllMocks());

test('an offline edit survives a restart and a 401, and stays with its account', async () => {
  await openLogbook();
  setOnline(false);
  await renameSite('North wall');
  await screen.findByText('pending sync');
  await relaunch('/logbook');
  expect(await screen.findByText('North wall')).toBeVisible();

  standIn.force(PUT, 401);
  setOnline(true);
  await relaunch('/logbook');
  await screen.findByText(/You were signed out/);

  screen.unmount();
  serveLogs([]);
  acceptEdits();
  await renderApp('/logbook', {id: '00000000-0000-4000-8000-000000000002'});
  expect(await screen.findByText('No dives logged')).toBeVisible();

  screen.unmount();
  serveLogs([LOG]);
  const earlierTries = standIn.calls(PUT).length;
  await renderApp('/logbook', sampleUser);
  await screen.findByText('North wall');
  await markClears('pending sync');
  expect(standIn.calls(PUT).slice(earlierTries)).toMatchObject([
    {body: {siteText: 'North wall'}},
  ]);
});

test('an offline deletion is counted, and signing out asks first', async () => {
  await openLogbook();
  setOnline(false);
  await press(/House reef/);
  await press('Delete dive');
  await press('Delete');
  expect(await screen.findByText('1 deletion pending sync')).toBeVisible();

  await relaunch('/profile');
  await press('Sign out');
  expect(
    await screen.findByText(/^1 change has not reached the server/),
  ).toBeVisible();
});

test('the export opens its picker with no sheet in the way', async () => {
  await openLogbook();
  standIn.reply('GET /dive-logs.csv', 'Date');
  await press('Export logbook');
  await press('Save spreadsheet');
  await waitFor(() => expect(deviceFiles.save).toHaveBeenCalled());
  expect(screen.queryByRole('button', {name: 'Close'})).toBeNull();
});

test('a refused dive stays, and says why', async () => {
  await openLogbook();
  standIn.force(PUT, 422, {issues: [{path: 'date', message: 'diveInFuture'}]});
  await renameSite('North wall');
  await screen.findByText('Not synced: open to fix');
  await press(/North wall/);
  expect(
    await screen.findByText('The date cannot be in the future.'),
  ).toBeVisible();

  acceptEdits();
  await press('Save');
  await screen.findByText(/^1\sdive/);
  await markClears(/Not synced|pending sync/);
});

test('a save that the device cannot store is shown', async () => {
  await openLogbook();
  setOnline(false);
  jest.spyOn(localStore, 'write').mockRejectedValue(new Error('Disk full'));
  await renameSite('North wall');
  expect(
    await screen.findByText(/could not be saved on this device/),
  ).toBeVisible();
  expect(await screen.findByText('North wall')).toBeVisible();
});

test('a logbook that was never fetched is not called empty', async () => {
  standIn.force('GET /dive-logs/changes', 'drop');
  await renderApp('/logbook');
  await screen.findByRole('button', {name: 'Try again'});
  expect(screen.queryByText('No dives logged')).toBeNull();
  serveLogs([LOG]);
  await press('Try again');
  expect(await screen.findByText('House reef')).toBeVisible();
});
