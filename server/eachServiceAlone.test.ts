import fs from 'node:fs';
import path from 'node:path';
import { photosFolder } from './dataFolder';
import { DATABASE_FILE } from './infra/db/open';
import { signUp } from './testing/client';
import { indexed } from './testing/dataFolder';
import { foldersForEachTest } from './testing/folders';
import { giveRoom } from './testing/rooms';
import { ON_OPENSEARCH, ON_POSTGRES, ON_S3, takeRoom } from './testing/services';
import { filesIn } from './testing/stored';
import { on, uploadPhoto } from './testing/trading';

const named = Object.entries({ DATABASE: ON_POSTGRES, BONSAI: ON_OPENSEARCH, S3: ON_S3 }).filter(([, isOn]) => isOn);

(named.length > 0 ? describe : describe.skip)('without the other two services', () => {
  const { empty, serve } = foldersForEachTest({ embedded: true });

  test.each(named.length > 0 ? named : [['none']])('%s_URL keeps an ad and its photo over a restart', async service => {
    const folder = empty();
    const { env, clear } = await takeRoom();
    const own = Object.entries(env).filter(([name]) => name.startsWith(service));
    giveRoom(folder, async () => ({ env: Object.fromEntries(own), clear }));

    const first = await serve(folder);
    const ana = await signUp(first, 'Ana', { country: 'DE', town: 'Berlin' });
    const photo = await uploadPhoto(ana);
    const ad = await ana.publish({ photos: [photo.id] });
    expect(await first.stop()).toBe(0);

    const market = await serve(folder);
    await indexed(folder);
    expect(await market.visitor.search('q=zelda')).toMatchObject([{ id: ad.id }]);
    expect((await market.visitor.call('GET', photo.url)).status).toBe(200);
    expect(await on(market, ana).get('/me')).toMatchObject({ displayName: 'Ana' });
    expect(fs.existsSync(path.join(folder, DATABASE_FILE))).toBe(service !== 'DATABASE');
    expect(filesIn(photosFolder(folder)).length > 0).toBe(service !== 'S3');
  });
});
