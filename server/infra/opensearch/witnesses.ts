// A database that was restored gives out its revisions a second time, so numbers alone cannot show that an index
// has followed another history. The index therefore remembers what its last few revisions were.
import { createHash } from 'node:crypto';
import type { IndexSpec, RevisedRow } from './FollowedIndex';

const KEPT = 16;

export interface Witness extends RevisedRow {
  digest: string;
}

function digestOf(spec: IndexSpec, row: RevisedRow): string {
  const values = spec.columns.map(column => row[column as keyof RevisedRow]);
  return createHash('sha256').update(JSON.stringify(values)).digest('base64url').slice(0, 16);
}

export function witnessesAfter(spec: IndexSpec, earlier: Witness[], rows: RevisedRow[]): Witness[] {
  const added = rows.slice(-KEPT).map(row => ({ id: row.id, revision: row.revision, digest: digestOf(spec, row) }));
  return [...earlier, ...added].slice(-KEPT);
}

/** Takes the rows that now have the witnesses' ids or revisions. Each revision must be the same, or have been replaced. */
export function isSameHistory(spec: IndexSpec, witnesses: Witness[], rows: RevisedRow[]): boolean {
  return witnesses.every(({ id, revision, digest }) => {
    const holder = rows.find(row => row.revision === revision);
    return holder ? digestOf(spec, holder) === digest : rows.some(row => row.id === id && row.revision > revision);
  });
}
