// Which room in the services belongs to a data folder. A folder without one uses the embedded stores.
import fs from 'node:fs';
import path from 'node:path';
import { DATABASE_FILE } from '#server/infra/db/open';
import type { Room } from './services';

const NO_ROOM: Room = { env: {}, clear: async () => {} };

const ways = new Map<string, () => Promise<Room>>();
const rooms = new Map<string, Promise<Room>>();

/** The room is taken at the folder's first use. */
export function giveRoom(folder: string, take: () => Promise<Room>): void {
  ways.set(folder, take);
}

/** A folder that has been filled with a backup or an earlier release by its first use keeps to its own files. */
export function giveRoomIfEmpty(folder: string, take: () => Promise<Room>): void {
  giveRoom(folder, async () => (fs.existsSync(path.join(folder, DATABASE_FILE)) ? NO_ROOM : take()));
}

export async function settingsFor(folder: string): Promise<Record<string, string>> {
  if (!rooms.has(folder) && ways.has(folder)) rooms.set(folder, ways.get(folder)!());
  return (await rooms.get(folder))?.env ?? {};
}

export async function leaveRoom(folder: string): Promise<void> {
  const room = rooms.get(folder);
  for (const map of [ways, rooms]) map.delete(folder);
  await (await room)?.clear();
}
