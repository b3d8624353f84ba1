import type {User} from '@dive/domain/models/account';
import type {PhotoSize, Uploaded} from '@dive/domain/models/photo';
import {eq} from 'drizzle-orm';
import {cleanImage} from '../../adapters/images';
import type {Context} from '../../context';
import {only} from '../../database/statements';
import {found, invalidField} from '../../refusal';
import {photos} from './tables';

const LONGEST_SIDE: Record<PhotoSize, number> = {thumb: 320, full: 1280};

function resized(bytes: Buffer, size: PhotoSize): Promise<Buffer> {
  const side = LONGEST_SIDE[size];
  return cleanImage(bytes, image =>
    image
      .resize(side, side, {fit: 'inside', withoutEnlargement: true})
      .flatten({background: 'white'})
      .jpeg({quality: 80}),
  );
}

export async function addPhoto(
  {db, clock}: Context,
  {operatorId}: User,
  bytes: Buffer,
): Promise<Uploaded> {
  const full = await resized(bytes, 'full');
  const thumb = await resized(full, 'thumb');
  return only(
    await db
      .insert(photos)
      .values({operatorId, full, thumb, createdAt: clock.now()})
      .returning({id: photos.id}),
  );
}

export async function photoBytes(
  {db}: Context,
  id: string,
  size: PhotoSize,
): Promise<Buffer> {
  const [row] = await db
    .select({bytes: photos[size]})
    .from(photos)
    .where(eq(photos.id, id));
  return found(row, 'photo').bytes;
}

/** A centre uses only its own photos, and the guide only the editors'. */
export async function requirePhoto(
  {db}: Context,
  user: Pick<User, 'operatorId'>,
  photoId: string | null | undefined,
): Promise<void> {
  if (!photoId) {
    return;
  }
  const [row] = await db
    .select({operatorId: photos.operatorId})
    .from(photos)
    .where(eq(photos.id, photoId));
  if (row?.operatorId !== user.operatorId) {
    throw invalidField('photoId', 'photo', 'Upload the photo first.');
  }
}
