import type { Page } from '#src/utils/rules/core/paging';
import type { GamePicture } from '#src/utils/rules/game/gameViews';
import type { CaseStatus } from '#src/utils/rules/moderation/moderationTerms';
import type {
  Case,
  CaseSummary,
  GameLine,
  LogEntry,
  Report,
  Summary,
  Weeks,
} from '#src/utils/rules/moderation/moderationViews';
import { api, BY_CURSOR, PRIVATE, TAGS, type PageParam } from './api';
import type { ApiRequest } from './http';
import { alsoRetry } from './retryLists';

/** What a moderator can do, as a path below /moderation. */
export type RulingPath =
  | `reports/${string}/${'hide' | 'suspend' | 'dismiss'}`
  | `${'ads' | 'ratings'}/${string}/${'hide' | 'restore'}`
  | `games/${string}/${'bar' | 'unbar' | 'split' | `pictures/${string}/remove`}`
  | `members/${string}/${'suspend' | 'reinstate'}`
  | `games/${'confirm' | 'merge' | 'reject'}`;

const READ = { ...PRIVATE, providesTags: ['Moderation'] } as const;
const LIST = { ...READ, infiniteQueryOptions: BY_CURSOR };

function pageOf(path: string, cursor: PageParam, query?: object): ApiRequest {
  return { path: `/moderation/${path}`, query: { ...query, cursor: cursor || undefined } };
}

const moderationApi = api.enhanceEndpoints({ addTagTypes: ['Moderation'] }).injectEndpoints({
  endpoints: build => ({
    moderationSummary: build.query<Summary, void>({ ...READ, query: () => ({ path: '/moderation/summary' }) }),
    moderationWeeks: build.query<Weeks, void>({ ...PRIVATE, query: () => ({ path: '/moderation/weeks' }) }),
    cases: build.infiniteQuery<Page<CaseSummary>, CaseStatus, PageParam>({
      ...LIST,
      query: ({ queryArg: status, pageParam }) => pageOf('reports', pageParam, { status }),
    }),
    case: build.query<Case, string>({
      ...READ,
      query: id => ({ path: `/moderation/reports/${encodeURIComponent(id)}` }),
    }),
    caseReports: build.infiniteQuery<Page<Report>, string, PageParam>({
      ...LIST,
      query: ({ queryArg: id, pageParam }) => pageOf(`reports/${encodeURIComponent(id)}/reports`, pageParam),
    }),
    gameLines: build.infiniteQuery<Page<GameLine & { id: string }>, void, PageParam>({
      ...LIST,
      query: ({ pageParam }) => pageOf('games', pageParam),
      transformResponse: (page: Page<GameLine>) => ({
        ...page,
        items: page.items.map(line => ({ ...line, id: line.key })),
      }),
    }),
    gamePictures: build.query<{ items: GamePicture[] }, string>({
      ...READ,
      query: id => ({ path: `/moderation/games/${id}/pictures` }),
    }),
    moderationLog: build.infiniteQuery<Page<LogEntry>, void, PageParam>({
      ...LIST,
      query: ({ pageParam }) => pageOf('log', pageParam),
    }),
    // Tags are invalidated after a refusal too, so what another moderator did, or a lost answer, shows up.
    rule: build.mutation<{ message?: string }, { path: RulingPath; body: object }>({
      query: ({ path, body }) => ({ method: 'POST', path: `/moderation/${path}`, body }),
      invalidatesTags: [...TAGS, 'Moderation'],
    }),
  }),
});

const { cases, caseReports, gameLines, moderationLog } = moderationApi.endpoints;
alsoRetry(cases, caseReports, gameLines, moderationLog);

export const {
  useModerationSummaryQuery,
  useModerationWeeksQuery,
  useCasesInfiniteQuery,
  useCaseQuery,
  useCaseReportsInfiniteQuery,
  useGameLinesInfiniteQuery,
  useGamePicturesQuery,
  useModerationLogInfiniteQuery,
  useRuleMutation,
} = moderationApi;
