import fs from 'node:fs/promises';
import path from 'node:path';
import PostalMime from 'postal-mime';
import type { Context } from '#server/context';
import { savedMailFolder, savedMailNames, taggedName } from '#server/infra/mail/savedMail';

/** Gives the mail that 0.1.0 saved the tags by which it is erased with an account. */
export async function tagSavedMail({ db, settings }: Context): Promise<void> {
  const folder = savedMailFolder(settings.dataDir);
  for await (const name of savedMailNames(folder)) {
    const stem = /^(\d+-\d+)\.eml$/.exec(name)?.[1];
    if (!stem) continue;
    const { to, subject = '' } = await PostalMime.parse(await fs.readFile(path.join(folder, name)));
    const recipient = to?.[0]?.address ?? '';
    const buyers = await db
      .selectFrom('users as seller')
      .innerJoin('offers', 'offers.sellerId', 'seller.id')
      .innerJoin('users as buyer', 'buyer.id', 'offers.buyerId')
      .select('buyer.email')
      .distinct()
      .where('seller.email', '=', recipient)
      .where('buyer.displayName', '=', /^.*?(?= (made an|withdrew their) offer for )/.exec(subject)?.[0] ?? '')
      // A file's name has room for only so many namesakes.
      .limit(10)
      .execute();
    const people = [recipient, ...buyers.flatMap(buyer => buyer.email ?? [])];
    await fs.rename(path.join(folder, name), path.join(folder, taggedName(stem, people)));
  }
}
