import { addModerator, removeModerator } from '#server/features/moderation/takedowns/roles';
import { UserError } from '#server/infra/errors';
import type { Settings } from '#server/settings';
import { emailField } from '#src/utils/rules/member/accountInput';
import { firstProblemIn } from './firstProblemIn';
import { withMarketplace } from './withMarketplace';

/** Also takes an address as a mail program copies it: "Mo <mo@example.com>". */
function addressIn(typed: string): string {
  const { data, error } = emailField.safeParse(/<([^<>]*)>\s*$/.exec(typed)?.[1] ?? typed.replace(/^mailto:/i, ''));
  if (error) throw new UserError(firstProblemIn(error));
  return data;
}

export function add(settings: Settings, typed: string): Promise<void> {
  const email = addressIn(typed);
  return withMarketplace(settings, false, async context =>
    (await addModerator(context, email))
      ? `${email} is a moderator. Once signed in, they find Moderation under Account`
      : `${email} was already a moderator`,
  );
}

export function remove(settings: Settings, typed: string): Promise<void> {
  const email = addressIn(typed);
  return withMarketplace(settings, true, async context => {
    await removeModerator(context, email);
    return `${email} is no longer a moderator`;
  });
}
