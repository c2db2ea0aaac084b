/** The chores that each kind of database does in its own way. None can run inside a transaction. */
export interface Upkeep {
  /** Clears deleted rows out of the write-ahead log. Returns false while another process needs it. */
  emptyLog: () => Promise<boolean>;
  /** Clears what is left of deleted rows out of the database's files. */
  eraseFragments: () => Promise<void>;
  /** Drops a large table and gives its space back. Writes may wait throughout, so it is for upgrades only. */
  dropAndShrink: (table: string) => Promise<void>;
}
