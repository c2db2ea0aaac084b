import type { Tables } from '#server/infra/db/schema';

type ColumnsOf<Table extends keyof Tables> = `${Table}.${keyof Tables[Table] & ('gameId' | `${string}GameId`)}`;

/** Triggers or the catalogue keep the first two, and the logs stay as they were written. */
type Exempt = 'wishCounts' | 'gameNames' | 'moderationLog' | 'alerts';

/** Each column that names a game. A new one fails to compile until joining games and erasing titles both deal with it. */
export type GameColumn = { [Table in keyof Tables]: ColumnsOf<Table> }[Exclude<keyof Tables, Exempt>];
