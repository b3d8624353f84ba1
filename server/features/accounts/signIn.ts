import {
  MIN_PASSWORD_LENGTH,
  newPassword,
  type SignedIn,
  type SignInRequest,
} from '@dive/domain/models/account';
import {eq} from 'drizzle-orm';
import {hashPassword, isPassword} from '../../adapters/secrets';
import type {Context} from '../../context';
import {invalidField, Refusal} from '../../refusal';
import {presentUser} from './present';
import {users} from './tables';
import {issueToken} from './tokens';

type UserRow = typeof users.$inferSelect;

/** Gives nothing if another request took the address first. */
async function register(
  {db, clock}: Context,
  {email, password, displayName, country}: SignInRequest,
): Promise<UserRow | undefined> {
  if (!displayName || !country) {
    throw new Refusal(
      'PROFILE_REQUIRED',
      'No account has this address. Add displayName and country to make one.',
    );
  }
  if (!newPassword.safeParse(password).success) {
    throw invalidField(
      'password',
      'shortPassword',
      `A password needs at least ${MIN_PASSWORD_LENGTH} characters.`,
    );
  }
  const [row] = await db
    .insert(users)
    .values({
      email,
      passwordHash: await hashPassword(password),
      displayName,
      country,
      createdAt: clock.now(),
    })
    .onConflictDoNothing()
    .returning();
  return row;
}

export async function signIn(
  context: Context,
  request: SignInRequest,
): Promise<SignedIn> {
  const [known] = await context.db
    .select()
    .from(users)
    .where(eq(users.email, request.email));
  if (known && !(await isPassword(known.passwordHash, request.password))) {
    throw new Refusal('WRONG_PASSWORD', 'The password is not right.');
  }
  const row = known ?? (await register(context, request));
  return row
    ? {token: await issueToken(context, row.id), user: presentUser(row)}
    : signIn(context, request);
}
