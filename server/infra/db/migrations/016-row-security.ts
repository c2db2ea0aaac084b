import type { Kysely } from 'kysely';
import { keepToOwner } from './rowSecurity';

const TABLES = `ads alerts askingPrices blocks cases conversations expiryNotices facts gameNames gameRequests games heldPhotos
  jobs kysely_migration kysely_migration_lock messageNotices messages moderationLog offers photos places ratings
  recentActivity reports requestCounts sessions signInCodes signInRequests unmovedPhotos users wishCounts wishes wrongCodes`;

export async function up(db: Kysely<unknown>): Promise<void> {
  await keepToOwner(db, ...TABLES.split(/\s+/));
}
