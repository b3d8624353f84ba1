import type {ProfileChange, User} from '@dive/domain/models/account';
import {eq} from 'drizzle-orm';
import type {Context} from '../../context';
import {found} from '../../refusal';
import {presentUser} from './present';
import {users} from './tables';

export async function changeProfile(
  {db}: Context,
  user: User,
  change: ProfileChange,
): Promise<User> {
  if (Object.keys(change).length === 0) {
    return user;
  }
  const [row] = await db
    .update(users)
    .set(change)
    .where(eq(users.id, user.id))
    .returning();
  return presentUser(found(row, 'account'));
}
