import type {Page as Listing} from '@dive/domain/models/common';
import type {DiveLog} from '@dive/domain/models/diveLog';
import type {Page} from '@playwright/test';
import {type Account, expect, expectAccessible, openAs, test} from './support';
import {button, visibleText} from './support/steps';

const logsOf = async (diver: Account) =>
  (await diver.get<Listing<DiveLog>>('/dive-logs')).items;

async function enterDive(page: Page, site: string, depth = '18') {
  await button(page, 'Add dive').click();
  await page.getByLabel('Or type the site').fill(site);
  await page.getByLabel('Bottom time').fill('45');
  await page.getByLabel('Max depth').fill(depth);
}

async function openEmptyLogbook(page: Page, diver: Account) {
  await openAs(page, diver, '/logbook');
  await expect(visibleText(page, 'No dives logged')).toBeVisible();
}

test('acceptance 1: a new logbook is empty, with a count of 0', async ({
  page,
  diver,
}) => {
  await openAs(page, diver);
  await button(page, 'Logbook').click();
  await expect(visibleText(page, 'No dives logged')).toBeVisible();
  await expect(visibleText(page, /^0 dives/)).toBeVisible();
});

test('acceptance 7: a depth of 150 m blocks Save; case 15: "18,5" is 18.5', async ({
  page,
  diver,
}) => {
  await openEmptyLogbook(page, diver);
  await enterDive(page, 'House reef', '150');
  await button(page, 'Save').click();
  await expect(visibleText(page, '130 m')).toBeVisible();
  await expectAccessible(page);
  expect(await logsOf(diver)).toEqual([]);

  await page.getByLabel('Max depth').fill('18,5');
  await button(page, 'Save').click();
  await expect(visibleText(page, '1 dive · 45 min bottom time')).toBeVisible();
  await expect.poll(() => logsOf(diver)).toMatchObject([{maxDepthM: 18.5}]);
});

test('acceptance 8: a dive added offline is pending until it syncs', async ({
  page,
  context,
  diver,
}) => {
  await openEmptyLogbook(page, diver);
  await context.setOffline(true);
  await enterDive(page, 'House reef');
  await button(page, 'Save').click();
  await expect(button(page, /House reef/)).toContainText('pending sync');
  await expectAccessible(page);

  await context.setOffline(false);
  await expect(button(page, /House reef/)).not.toContainText('pending sync');
  expect(await logsOf(diver)).toMatchObject([{siteText: 'House reef'}]);
});

test('dives added offline in two tabs both outlive their tabs', async ({
  page,
  context,
  diver,
}) => {
  const other = await context.newPage();
  await openEmptyLogbook(page, diver);
  await openEmptyLogbook(other, diver);
  await context.route('**/dive-logs/**', route => route.abort());
  for (const [tab, site] of [
    [page, 'North wall'],
    [other, 'South wall'],
  ] as const) {
    await enterDive(tab, site);
    await button(tab, 'Save').click();
    await expect(button(tab, new RegExp(site))).toContainText('pending sync');
  }
  await page.reload();
  await expect(visibleText(page, 'pending sync')).toHaveCount(2);
  await other.close();

  await context.unrouteAll();
  await page.reload();
  await expect.poll(() => logsOf(diver)).toHaveLength(2);
});

test('cases 16 and 18: 60 ft and 32 °F survive an edit in metric; deleting asks', async ({
  page,
  diver,
}) => {
  await diver.patch('/me', {units: 'imperial'});
  await openEmptyLogbook(page, {
    ...diver,
    user: {...diver.user, units: 'imperial'},
  });
  await enterDive(page, 'Ice hole', '60');
  await page.getByLabel('Water temperature').fill('32');
  await button(page, 'Save').click();
  const row = button(page, /Ice hole/);
  await expect(row).toContainText(/32\s°F/);
  await expect.poll(() => logsOf(diver)).toHaveLength(1);

  await diver.patch('/me', {units: 'metric'});
  await openAs(page, diver, '/logbook');
  await expect(row).toContainText(/0\s°C/);
  await row.click();
  await page.getByLabel('Buddy note').fill('With a buddy');
  await button(page, 'Save').click();
  await expect
    .poll(() => logsOf(diver))
    .toMatchObject([{maxDepthM: 18.288, waterTempC: 0, notes: 'With a buddy'}]);

  await row.click();
  await page.getByLabel('Buddy note').fill('Never mind');
  await button(page, 'Delete dive').click();
  await page.getByRole('dialog').getByRole('button', {name: 'Delete'}).click();
  await expect(visibleText(page, 'No dives logged')).toBeVisible();
  await expect.poll(() => logsOf(diver)).toEqual([]);
});
