import type { GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';

/** The platform is null where nothing tells which of the game's is meant. */
export type OnPick = (game: GameSummary, platformId: PlatformId | null) => void;

/** What the game is picked for, which words the way on without the catalogue. */
export type Purpose = 'sell' | 'want' | 'offer' | 'wish';
