import { isPostgres } from './isPostgres';
import { postgresUpkeep } from './postgres/upkeep';
import type { Db } from './schema';
import { sqliteUpkeep } from './sqlite/upkeep';
import type { Upkeep } from './upkeep';

export function upkeepOf(db: Db): Upkeep {
  return isPostgres(db) ? postgresUpkeep(db) : sqliteUpkeep(db);
}
