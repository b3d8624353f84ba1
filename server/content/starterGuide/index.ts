import type {Context} from '../../context';
import {destinations} from '../../features/guide/tables';

export async function installStarterGuide({db}: Context): Promise<void> {
  await db
    .insert(destinations)
    .values({
      starterKey: 'bali',
      name: 'Bali',
      country: 'ID',
      timeZone: 'Asia/Makassar',
      lat: -8.4,
      lon: 115.2,
    })
    .onConflictDoNothing();
}
