import type {Context} from '../../context';

/** Everything that any feature holds about the account, as indented JSON. */
export async function collectEverything(
  context: Context,
  userId: string,
): Promise<string> {
  const sections = {exportedAt: context.clock.now()};
  for (const {personalData} of context.features) {
    Object.assign(sections, await personalData?.collect(context, userId));
  }
  return JSON.stringify(sections, null, 2);
}
