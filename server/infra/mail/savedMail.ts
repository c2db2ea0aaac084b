// A saved message's file name starts with the time it was queued, and has a tag for each person whom it concerns.
import { hash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';

export function savedMailFolder(dataDir: string): string {
  return path.join(dataDir, 'mail');
}

export function mailTag(address: string): string {
  return hash('sha256', address).slice(0, 16);
}

export function taggedName(stem: string, addresses: string[]): string {
  return [stem, ...addresses.map(mailTag), 'eml'].join('.');
}

export async function* savedMailNames(folder: string): AsyncGenerator<string> {
  await fs.mkdir(folder, { recursive: true, mode: 0o700 });
  for await (const { name } of await fs.opendir(folder)) yield name;
}

/** Mail queued after `upTo` stays: the address may have a new account by then. */
export async function eraseSavedMail(folder: string, tag: string, upTo: number): Promise<void> {
  for await (const name of savedMailNames(folder))
    if (name.includes(`.${tag}.`) && parseInt(name) <= upTo) await fs.rm(path.join(folder, name), { force: true });
}
