import type { Context } from '#server/context';
import { markup } from '#server/features/pages/markup';
import { readMember } from '#server/features/profiles/read';
import { VISITOR } from '#server/infra/http/access';
import { dotted } from '#src/utils/rules/ad/adWording';
import { memberPath } from '#src/utils/rules/core/pagePaths';
import { standingText } from '#src/utils/rules/member/standingWording';
import { firstView } from './firstView';
import type { Preview } from './preview';

const MONTH_AND_YEAR = new Intl.DateTimeFormat('en', { month: 'long', year: 'numeric' });

export async function memberPreview(context: Context, id: number): Promise<Preview> {
  const member = await readMember(context, id, VISITOR);
  const facts = dotted(member.town, `Member since ${MONTH_AND_YEAR.format(new Date(member.createdAt))}`);
  return {
    title: member.displayName,
    description: dotted(standingText(member), facts),
    isIndexed: true,
    path: memberPath(member.id),
    firstView: firstView(markup`<div class="summary"><div class="disc"></div><div>
<h1 class="title">${member.displayName}</h1>
<p class="strong">${standingText(member)}</p>
<p class="muted">${facts}</p>
</div></div>`),
    requests: [`/members/${member.id}`],
  };
}
