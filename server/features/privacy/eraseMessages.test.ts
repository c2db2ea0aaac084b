import { ROWS_PER_STEP } from '#server/infra/jobs/stages';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { ask, read, write } from '#server/testing/messages';
import { everythingStored } from '#server/testing/stored';
import { DAY } from '#src/utils/rules/core/time';
import { WORDS_KEPT_DAYS } from '#src/utils/rules/moderation/moderationTerms';

const market = marketForEachTest();

test.each(['buyer', 'seller'])(
  'a %s’s messages go 30 days after the account, and the other side’s stay whole',
  async role => {
    const [zora, ben, cleo] = [
      await signUp(market, 'Zorabel'),
      await signUp(market, 'Ben'),
      await signUp(market, 'Cleo'),
    ];
    const [buyer, seller] = role === 'buyer' ? [zora, ben] : [ben, zora];
    const open = async () => (await buyer.ok('PUT', `/ads/${(await seller.publish()).id}/conversation`)).id;
    const [answered, unanswered] = [await open(), await open()];
    await write(zora, answered, 'Zorabel asks');
    const answer = await write(ben, answered, 'Ben answers');
    for (let count = 0; count <= 2 * ROWS_PER_STEP; count++)
      await write(zora, count % 2 ? answered : unanswered, 'Zorabel again');
    const { conversationId: untouched } = await ask(cleo, await ben.publish());
    await zora.ok('DELETE', '/me');
    expect(await market.takeMail()).toMatchObject([{ recipient: 'ben@example.com', mentions: ['cleo@example.com'] }]);
    market.wait(WORDS_KEPT_DAYS * DAY);
    await market.runJobs('chores');

    expect(await everythingStored(market.context)).not.toMatch(/zorabel/i);
    expect((await ben.get('/me/conversations')).items).toMatchObject([
      { id: untouched, unread: 1 },
      { id: answered, unread: 0, lastMessage: answer, otherId: null, otherName: 'A former member' },
    ]);
    expect((await ben.get('/me/inbox')).unread).toBe(1);
    expect(await read(ben, answered)).toEqual(['Ben answers']);
    const { closedBecause, lastMessage } = await ben.get(`/conversations/${unanswered}`);
    expect([closedBecause, lastMessage]).toEqual(['This member has deleted their account', null]);
    expect((await ben.call('POST', `/conversations/${answered}/messages`, { text: 'Hello?' })).status).toBe(409);
  },
);
