// Remakes the README's picture from a fresh demo.
import {chromium, expect} from '@playwright/test';
import sharp from 'sharp';
import {demoAccount, openAs} from './support';
import {findChromium} from './support/chromium';
import {startServer} from './support/server';

const PHONE = {width: 390, height: 844};
const GAP = 16;

const server = await startServer('demo');
process.env.DEMO_ORIGIN = server.origin;
const browser = await chromium.launch({executablePath: findChromium()});
try {
  const diver = await demoAccount('diver');
  const first = async (path: string) =>
    (await diver.get<{items: {id: string}[]}>(path)).items[0]!.id;
  const screens = [
    ['/', 'light'],
    ['/packages', 'light'],
    [`/packages/${await first('/packages?q=dawn')}`, 'light'],
    ['/gear', 'light'],
    [`/sites/${await first('/sites?q=liberty')}`, 'dark'],
  ] as const;
  const page = await browser.newPage({
    baseURL: server.origin,
    viewport: PHONE,
    locale: 'en-ZZ',
    serviceWorkers: 'block',
  });
  const shots = [];
  for (const [address, colorScheme] of screens) {
    await page.emulateMedia({colorScheme});
    await openAs(page, diver, address);
    // Home draws its conditions last.
    const last = address === '/' ? {name: /^Conditions/} : {level: 1};
    await page.getByRole('heading', last).waitFor();
    await expect(page.getByRole('progressbar')).toHaveCount(0, {
      timeout: 30_000,
    });
    shots.push(await page.screenshot());
  }
  await sharp(shots, {
    join: {across: shots.length, shim: GAP, background: '#0000'},
  })
    .png({palette: true})
    .toFile('docs/screens.png');
} finally {
  await browser.close();
  await server.stop();
}
