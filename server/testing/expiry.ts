import { AD_LIFETIME } from '#src/utils/rules/ad/adStates';
import { column, execute } from './dataFolder';
import { eventually } from './fixtures';

/** Makes ads run out under a server process, whose clock cannot be moved, and waits until it has paused them. */
export async function expireInFolder(folder: string, ads: { id: string }[]): Promise<void> {
  const chosen = `id in (${ads.map(ad => Number(ad.id)).join()})`;
  execute(folder, `update ads set expiresAt = expiresAt - ${AD_LIFETIME} where ${chosen}`);
  await eventually(() => {
    // A run that is under way keeps its lease.
    execute(folder, `update jobs set runAt = 0 where name = 'expire ads' and attempts = 0 and runAt is not null`);
    return column(folder, `select id from ads where ${chosen} and status = 'active'`).length === 0;
  });
}
