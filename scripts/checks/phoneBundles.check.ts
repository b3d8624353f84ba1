import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {expect, test} from 'vitest';
import {outputOf, reactNative, root, scratchFolder} from './tools';

const bytecodeLimit = 6_000_000;
const output = scratchFolder();
const hermesc = path.join(
  root,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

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
  'the %s release compiles to Hermes bytecode within 6 MB',
  async platform => {
    const file = await bundle(platform, 'https://dive.example.org');
    const {sources} = JSON.parse(readFileSync(`${file}.map`, 'utf8'));
    const notForPhones =
      /\.web\.tsx?$|node_modules\/(react-native-web|react-dom)\//;
    expect(
      sources.filter((source: string) => notForPhones.test(source)),
    ).toEqual([]);
    expect(
      readFileSync(file, 'utf8').includes('https://dive.example.org'),
    ).toBe(true);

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
