import { readFact } from '#server/infra/db/facts';
import type { Db } from '#server/infra/db/schema';
import type { PlatformId } from '#src/utils/rules/game/platforms';
import type { Item } from './wikidata';

export interface OpenState {
  withPictures: boolean;
  /** When all sources were last read to their end. */
  finishedAt?: number;
  /** Where a pass that is not over has got to. */
  lastItem?: Item;
  consolesDone?: PlatformId[];
}

/** Null until an operator has asked for the open catalogue. */
export function readOpenState(db: Db): Promise<OpenState | null> {
  return readFact<OpenState>(db, 'openCatalogue');
}
