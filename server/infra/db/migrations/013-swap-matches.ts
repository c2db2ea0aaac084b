import { type Kysely, sql } from 'kysely';

/** Each index holds all that its search for matches reads, and only the ads that are up for a swap. */
export async function addSwapMatches(db: Kysely<unknown>): Promise<void> {
  const index = (name: string, columns: string[]) =>
    db.schema
      .createIndex(name)
      .on('ads')
      .columns(columns)
      .where(sql.ref('status'), '=', 'active')
      .where(sql.ref('exchangeMode'), '!=', 'off');
  // SQLite has no statistics, and prefers the index in which most columns are compared. Hence `status`.
  const steps = [
    index('swapAdsByGame', ['gameId', 'status', 'lat', 'id', 'lng', 'sellerId', 'exchangeGameId', 'exchangeMode']),
    index('swapAdsBySeller', ['sellerId', 'status', 'gameId', 'id', 'exchangeMode']),
    index('swapAdsByWantedGame', ['exchangeGameId', 'status', 'sellerId', 'exchangeMode']).where(
      sql.ref('exchangeGameId'),
      'is not',
      null,
    ),
    db.schema.createIndex('wishersByGame').on('wishes').columns(['gameId', 'userId']),
  ];
  for (const step of steps) await step.execute();
}
