import type { GameSummary } from '#src/utils/rules/game/gameViews';
import type { PlatformId } from '#src/utils/rules/game/platforms';

/** The platform is null where nothing tells which of the game's is meant. */
export type OnPick = (game: GameSummary, platformId: PlatformId | null) => void;

/** What the game is picked for, and how going on without the catalogue is worded there. */
export const PURPOSES = {
  sell: {
    anyway: 'List it anyway',
    effect: 'Your ad goes live at once. For a game that is new to us, it needs a photo of your copy.',
  },
  want: { anyway: 'Name it anyway', effect: 'Your ad asks for the game under this title.' },
  offer: { anyway: 'Offer it anyway', effect: 'The seller sees your game under this title.' },
  wish: { anyway: 'Add it anyway', effect: 'Your wishlist watches for ads under this title.' },
};
export type Purpose = keyof typeof PURPOSES;
