import type { Context } from '#server/context';
import type { Batches } from './walk';

/** One list in the export. It names each column that it gives, so that a new secret is left out by default. */
export type Section = (context: Context, member: { id: number; email: string }) => Batches;
