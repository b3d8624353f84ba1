import {expect, type Page, type Request} from '@playwright/test';
import {PASSWORD} from '../support';

export interface Tour {
  /** Opens an address without reloading, and waits until its data is shown. */
  open: (address: string) => Promise<void>;
  settle: () => Promise<void>;
  setScheme: (colorScheme: 'light' | 'dark') => Promise<void>;
}

const PAGE_COLOURS = {light: 'rgb(255, 255, 255)', dark: 'rgb(9, 9, 9)'};

const afterPaint = (page: Page): Promise<unknown> =>
  page.evaluate(
    'new Promise(done => requestAnimationFrame(() => requestAnimationFrame(done)))',
  );

/** A sheet that is fading in has not reached its colours. A spinner never ends. */
const isFading = (): boolean =>
  document
    .getAnimations()
    .some(
      ({effect, playState}) =>
        playState === 'running' && effect?.getTiming().iterations !== Infinity,
    );

export function startTour(page: Page): Tour {
  const pending = new Set<Request>();
  page.on('request', request => {
    // The app's check for a signal never reads its reply, so that never finishes.
    if (!request.url().endsWith('/health')) {
      pending.add(request);
    }
  });
  page.on('requestfinished', request => pending.delete(request));
  page.on('requestfailed', request => pending.delete(request));

  const settle = (): Promise<void> =>
    expect(async () => {
      await afterPaint(page);
      expect([...pending].map(request => request.url())).toEqual([]);
      expect(await page.evaluate(isFading)).toBe(false);
      expect(await page.getByRole('progressbar').count()).toBe(0);
      expect(await page.getByRole('heading', {level: 1}).count()).toBe(1);
    }).toPass({intervals: [20, 50, 100], timeout: 20_000});

  async function open(address: string): Promise<void> {
    await page.evaluate(next => {
      history.replaceState(null, '', next);
      dispatchEvent(new PopStateEvent('popstate'));
    }, address);
    await settle();
  }

  async function setScheme(colorScheme: 'light' | 'dark'): Promise<void> {
    await page.emulateMedia({colorScheme});
    await expect(page.getByRole('main')).toHaveCSS(
      'background-color',
      PAGE_COLOURS[colorScheme],
    );
  }
  return {open, settle, setScheme};
}

/** Whatever the language, the lock has one password field. */
export async function unlockWallet(page: Page, tour: Tour): Promise<void> {
  const password = page.locator('[type=password]').filter({visible: true});
  if (await password.isVisible()) {
    await password.fill(PASSWORD);
    await password.press('Enter');
    await password.waitFor({state: 'detached'});
    await tour.settle();
  }
}
