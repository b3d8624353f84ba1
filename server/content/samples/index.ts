import type {Context} from '../../context';
import {installSampleConditions} from './conditions';
import {installSampleGear} from './gear';
import {installSamplePackages} from './packages';
import {installPeople} from './people';
import {installSampleWallet} from './wallet';

/** Adds only what is missing, dated from today, so the demo never goes stale. */
export function installSamples(
  context: Context,
  password: string,
): Promise<void> {
  return context.transaction(async () => {
    const world = await installPeople(context, password);
    await installSamplePackages(context, world);
    await installSampleGear(context, world);
    await installSampleConditions(context, world);
    await installSampleWallet(context, world);
  });
}
