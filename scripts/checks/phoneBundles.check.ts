import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {findHosts, findMissingFeatures} from './bundleScan';
import {outputOf, reactNative, root, scratchFolder} from './tools';

const bytecodeLimit = 6_000_000;
const output = scratchFolder();
const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/** Each use was read in its library's source. A new one must be read too. */
const HARMLESS_USES = {
  // Their own implementations.
  'react-native': ['new URLSearchParams', 'structuredClone('],
  buffer: ['Buffer.'],
  // Behind a check that it exists, or in parts that the app does not call.
  '@noble/ciphers': ['TextDecoder', 'crypto'],
  '@noble/hashes': ['crypto'],
  '@reduxjs/toolkit': ['new URLSearchParams'],
  axios: ['crypto', 'new URL('],
  'crypto-js': ['crypto'],
  i18next: ['Intl.ListFormat', 'Intl.Locale', 'Intl.RelativeTimeFormat'],
  'react-hook-form': ['crypto', 'new URLSearchParams'],
  zod: ['URL.canParse', 'new URL('],
};

/** The app calls none of these but its server. */
const KNOWN_HOSTS = [
  'dive.example.org',
  // The emulator's name for the demo, which a release does not use.
  '10.0.2.2',
  // NetInfo's default probe, which services/connectivity.ts replaces.
  'clients3.google.com',
  // Links in the credits, and names in libraries' messages.
  'creativecommons.org',
  'doi.org',
  'github.com',
  'json-schema.org',
];

/** Bundles as Gradle and Xcode do for a release, and gives the bundle's path. */
async function bundle(platform: string, address: string, entry = 'index.js') {
  const file = path.join(output, `${platform}.js`);
  const options = {
    '--platform': platform,
    '--dev': 'false',
    '--minify': 'false',
    '--entry-file': entry,
    '--bundle-output': file,
    '--sourcemap-output': `${file}.map`,
  };
  await reactNative(['bundle', ...Object.entries(options).flat()], {
    DIVE_SERVER_URL: address,
  });
  return file;
}

test.each(['ios', 'android'])(
  'the %s release needs nothing that Hermes lacks, names no new host, and compiles within 6 MB',
  async platform => {
    const file = await bundle(platform, 'https://dive.example.org');
    const code = readFileSync(file, 'utf8');
    const map = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
    const notForPhones =
      /\.web\.tsx?$|node_modules\/(react-native-web|react-dom)\//;
    expect(
      map.sources.filter((source: string) => notForPhones.test(source)),
    ).toEqual([]);
    expect(findMissingFeatures(code, map)).toEqual(HARMLESS_USES);
    const hosts = Object.values(findHosts(code, map)).flat();
    expect(hosts).toContain('dive.example.org');
    expect(hosts.filter(host => !KNOWN_HOSTS.includes(host))).toEqual([]);

    const bytecode = `${file}.hbc`;
    const flags = ['-O', '-w', '-output-source-map', '-emit-binary'];
    await outputOf(hermesc, [...flags, '-out', bytecode, file], output);
    const {size} = statSync(bytecode);
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of bytecode`);
    expect(size).toBeLessThan(bytecodeLimit);
  },
);

// These follow a good build, so they also show that Metro's cache lets nothing through.
test.each(['http://dive.example.org', ''])(
  'a release is refused for the server address "%s"',
  async address => {
    await expect(
      bundle('android', address, 'services/serverAddress.ts'),
    ).rejects.toThrow('needs DIVE_SERVER_URL set to an https:// address');
  },
);
