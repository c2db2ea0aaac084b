import { memberPath } from '#src/utils/rules/core/pagePaths';
import { standingText } from '#src/utils/rules/member/standingWording';
import { dotted } from '#src/utils/text/isolate';
import type { Context } from '#server/context';
import { markup } from '#server/features/pages/markup';
import { readMember } from '#server/features/profiles/read';
import { VISITOR } from '#server/infra/http/access';
import type { Preview } from './preview';

export async function memberPreview(context: Context, id: number): Promise<Preview> {
  const member = await readMember(context, id, VISITOR);
  const { t } = context;
  const month = new Date(member.createdAt).toLocaleDateString(t('time.locale'), { month: 'long', year: 'numeric' });
  const facts = dotted(member.town, t('member.since', { month }));
  return {
    title: member.displayName,
    description: dotted(standingText(t, member), facts),
    isIndexed: true,
    path: memberPath(member.id),
    firstView: markup`<div class="summary"><div class="disc"></div><div>
<h1 class="title">${member.displayName}</h1>
<p class="strong">${standingText(t, member)}</p>
<p class="muted">${facts}</p>
</div></div>`,
    requests: [`/members/${member.id}`],
  };
}
