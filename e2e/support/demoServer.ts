import {startServer} from './server';

/** Runs the real demo for all tests, which find it at DEMO_ORIGIN. */
export default async function startDemo(): Promise<() => Promise<void>> {
  const {origin, stop} = await startServer('demo');
  process.env.DEMO_ORIGIN = origin;
  return stop;
}
