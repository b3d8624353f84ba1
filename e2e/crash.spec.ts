import {expect, expectAccessible, openAs, test} from './support';
import {press, shows} from './support/steps';

test('a screen that crashes leads back, and the app goes on', async ({
  page,
  diver,
}) => {
  await page.route('**/me/deletion-summary', route =>
    route.fulfill({body: 'null', contentType: 'application/json'}),
  );
  await openAs(page, diver, '/profile');
  await press(page, 'Delete my account');
  await expect(page.getByRole('alert')).toContainText('could not be shown');
  await expectAccessible(page);
  await press(page, 'Go back');
  await press(page, 'Change password');
  await shows(page, 'Current password');
});

test('a screen whose code fails to load leads back, and opens after a reload', async ({
  page,
  diver,
}) => {
  await page.route('**/assets/screens-*.js', route => route.abort());
  await openAs(page, diver);
  await press(page, 'Profile');
  await press(page, 'Go back');
  await shows(page, 'No trips yet');

  await press(page, 'Profile');
  await expect(page.getByRole('alert')).toContainText('could not be shown');
  await page.unrouteAll();
  await press(page, 'Reload the app');
  await shows(page, 'Sign out');
});
