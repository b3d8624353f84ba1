import type {ProfileChange, User} from '@dive/domain/models/account';
import type {Context} from '../../context';
import {changeAccount} from './account';
import {presentUser} from './present';

export async function changeProfile(
  context: Context,
  user: User,
  change: ProfileChange,
): Promise<User> {
  return Object.keys(change).length === 0
    ? user
    : presentUser(await changeAccount(context, user.id, change));
}
