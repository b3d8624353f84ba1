import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import {migrateLocalStore} from './localMigrations';
import {localStore} from './localStore';

const storage = createAsyncStorage('dive-community');

test('values of any size come back, also after a longer one', async () => {
  for (const length of [1_000_000, 799_998, 399_998, 399_997, 3]) {
    const value = 'x'.repeat(length);
    await localStore.write('account/a/logs', value);
    expect((await localStore.read('account/a/logs')) === value).toBe(true);
  }
  await localStore.remove('account/a/logs');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('a large value is stored in rows that Android can read', async () => {
  const value = '🐠'.repeat(700_000);
  await localStore.write('account/a/logs', value);
  expect((await localStore.read('account/a/logs')) === value).toBe(true);
});

test('thousands of unsent dives can be read and removed', async () => {
  for (let dive = 0; dive < 5000; dive += 1) {
    await localStore.write(`account/a/queue/${dive}`, dive);
  }
  const queue = await localStore.readAll('account/a/queue/');
  expect(Object.keys(queue)).toHaveLength(5000);
  await localStore.removeAll('account/a/');
  expect(await storage.getAllKeys()).toEqual([]);
});

test('migrations run once each, and resume after a failure', async () => {
  const first = jest.fn();
  const second = jest.fn().mockRejectedValueOnce(new Error('Killed'));
  await expect(migrateLocalStore([first, second])).rejects.toThrow('Killed');
  await migrateLocalStore([first, second]);
  await migrateLocalStore([first, second]);
  expect(first).toHaveBeenCalledTimes(1);
  expect(second).toHaveBeenCalledTimes(2);
});
