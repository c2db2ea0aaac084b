import type { Page } from '@playwright/test';
import type { Member } from '#server/testing/client';

/** What the web app has stored once this member is signed in. */
export function signedInStorage(origin: string, member: Member) {
  const localStorage = [
    { name: 'sessionToken', value: String(member.token) },
    { name: 'user', value: JSON.stringify(member.user) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

interface ShelfRow {
  gameId: string;
  platformId?: string;
  price?: string;
}

/** From the next load on, the stored shelf ends in copies of one of its rows, with these changes. */
export async function addShelfRows(page: Page, rows: ShelfRow[]) {
  await page.addInitScript(added => {
    const keys = Object.keys(localStorage).filter(name => name.startsWith('draft:'));
    added.forEach(({ gameId, ...form }, index) => {
      const position = keys.length + 1 + index;
      const stored = JSON.parse(localStorage[keys[0]]);
      const { value } = stored;
      value.id += position;
      value.shelf.position = position;
      Object.assign(value.form, form).game.id = gameId;
      localStorage[keys[0] + position] = JSON.stringify(stored);
    });
  }, rows);
}
