// A saved message's file name has a tag for each person whom it concerns.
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

export async function eraseSavedMail(folder: string, tag: string): Promise<void> {
  for await (const name of savedMailNames(folder))
    if (name.includes(`.${tag}.`)) await fs.rm(path.join(folder, name), { force: true });
}
