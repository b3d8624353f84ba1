import type {Page} from '@playwright/test';
import {expect, openAs, test} from './support';
import {newGear} from './support/gear';
import {button, shows} from './support/steps';

const DIVES = 90;

const listOf = (page: Page) => page.locator('.list').filter({visible: true});

/** The numbers of the dives in view, and whether they leave none of it blank. */
function inView(page: Page) {
  return listOf(page).evaluate(list => {
    const view = list.getBoundingClientRect();
    const rows = [...list.querySelectorAll('.row')];
    const seen = rows.filter(row => {
      const {top, bottom} = row.getBoundingClientRect();
      return bottom > view.top && top < view.bottom;
    });
    const numbers = seen.map(row =>
      Number(/Reef (\d+)/.exec(row.textContent)?.[1]),
    );
    const reachesTop =
      (seen[0]?.getBoundingClientRect().top ?? Infinity) <= view.top;
    const reachesBottom =
      (seen.at(-1)?.getBoundingClientRect().bottom ?? 0) >= view.bottom;
    return {
      numbers,
      rendered: rows.length,
      isFull:
        (reachesTop || list.scrollTop === 0) &&
        (reachesBottom || numbers.at(-1) === 1),
    };
  });
}

test('a long logbook shows every dive in order, and keeps its place', async ({
  page,
  diver,
}) => {
  await Promise.all(
    Array.from({length: DIVES}, (_, index) =>
      diver.post('/dive-logs', {
        date: new Date(Date.UTC(2020, 0, index + 1)).toISOString().slice(0, 10),
        // Rows of many heights.
        siteText: `Reef ${index + 1}, ${'by the old jetty '.repeat(index % 5)}`,
        bottomMin: 45,
        maxDepthM: 18,
      }),
    ),
  );
  await openAs(page, diver, '/logbook');
  await shows(page, `${DIVES} dives`);

  const seen = new Set<number>();
  while (!seen.has(1)) {
    await expect.poll(() => inView(page)).toMatchObject({isFull: true});
    const {numbers, rendered} = await inView(page);
    expect(rendered).toBeLessThan(30);
    numbers.forEach(number => seen.add(number));
    await listOf(page).evaluate(list => list.scrollBy(0, 500));
  }
  expect([...seen]).toEqual(
    Array.from({length: DIVES}, (_, index) => DIVES - index),
  );

  await listOf(page).evaluate(list => list.scrollBy(0, -3000));
  await expect.poll(() => inView(page)).toMatchObject({isFull: true});
  const {numbers} = await inView(page);
  await page.getByRole('button', {name: `Reef ${numbers[2]},`}).click();
  await expect(page.getByLabel('Bottom time')).toHaveValue('45');
  await button(page, 'Back').click();
  await expect(page).toHaveURL('/app/logbook');
  expect(await inView(page)).toMatchObject({numbers, isFull: true});

  await expect(
    page.getByRole('button', {name: `Reef ${numbers[2]},`}),
  ).toBeFocused();
  await page.keyboard.press('End');
  await expect(button(page, /Reef 1,/)).toBeInViewport();
  await page.keyboard.press('Tab');
  const focused = await page.locator(':focus').textContent();
  expect(Number(/Reef (\d+),/.exec(focused ?? '')?.[1])).toBeLessThan(30);
});

test('a list asks for its next page only once it is scrolled near its end', async ({
  page,
  diver,
}) => {
  const laterPages: string[] = [];
  page.on('request', request => {
    if (/guide.*cursor=/.test(request.url())) {
      laterPages.push(request.url());
    }
  });
  await openAs(page, diver, '/guide?q=reef');
  await expect(button(page, 'Show more')).toBeAttached();
  expect(laterPages).toEqual([]);

  await expect(async () => {
    await listOf(page).evaluate(list => list.scrollBy(0, 1500));
    expect(await button(page, 'Show more').count()).toBe(0);
  }).toPass({intervals: [100]});
  expect(laterPages.length).toBeGreaterThan(0);
  expect(new Set(laterPages).size).toBe(laterPages.length);
});

test('a size chosen in the gear list outlasts scrolling away', async ({
  page,
  diver,
  operator,
}) => {
  await newGear(operator);
  await newGear(operator, {size: 'XS'});
  await newGear(operator, {size: 'L'});
  await Promise.all(
    Array.from({length: 18}, (_, index) =>
      newGear(operator, {name: `Zip suit ${index}`, size: null}),
    ),
  );
  await openAs(page, diver, `/gear?operator=${operator.centre.id}`);
  const size = button(page, 'Size L');
  await size.click();
  await expect(size).toHaveAttribute('aria-pressed', 'true');
  await page.keyboard.press('End');
  await expect(size).toHaveCount(0);
  await listOf(page).evaluate(list => list.scrollTo(0, 0));
  await expect(size).toHaveAttribute('aria-pressed', 'true');
});
