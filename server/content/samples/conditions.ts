import type {Context} from '../../context';
import type {SampleWorld} from './world';

export async function installSampleConditions(
  _context: Context,
  _world: SampleWorld,
): Promise<void> {}
