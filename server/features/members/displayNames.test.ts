import fc from 'fast-check';
import { signUp } from '#server/testing/client';
import { marketForEachTest } from '#server/testing/eachTest';
import { objectionToName } from './displayNames';

test.each([
  'Game Classifieds Support',
  'gameclassifieds_fan',
  'Gаmе Clаssifiеds',
  'GAME CIASSIFIEDS',
  'S u p p o r t',
  'Ѕuрроrt Team',
  'supportteam',
  'TheRealAdmin',
  'Adm1n',
  'Admin1',
  'Adrnin',
  'Mödérator Max',
  '𝐒𝐭𝐚𝐟𝐟',
  'Mod Team',
  'Staff of the site',
  'Customer-Service',
  'cheapgames.com',
])('%s is refused', name => expect(objectionToName(name)).not.toBeNull());

test.each([
  'Supporter Joe',
  'Modest Mo',
  'Staffan',
  'Badminton Ben',
  'Dr.Mario',
  'Game Fan',
  'Мария',
  '山田',
  'Falstaff',
  'M.de Vries',
  'StaffOfMagnus',
])('%s is fine', name => expect(objectionToName(name)).toBeNull());

test('no case or spacing gets a title through', () => {
  const disguise = fc.tuple(fc.boolean(), fc.constantFrom('', ' ', '_', '-', '\u200b'));
  const disguises = fc.array(disguise, { minLength: 15, maxLength: 15 });
  fc.assert(
    fc.property(fc.constantFrom('support', 'moderator', 'gameclassifieds'), disguises, (title, ways) => {
      const letters = [...title].map((letter, at) => (ways[at][0] ? letter.toUpperCase() : letter) + ways[at][1]);
      expect(objectionToName(letters.join(''))).not.toBeNull();
    }),
    { seed: 1 },
  );
});

describe('in a profile', () => {
  const market = marketForEachTest();

  test('a new name is checked, and one that is already stored stops no other change', async () => {
    const ana = await signUp(market, 'Ana');
    expect(await ana.call('PATCH', '/me', { displayName: 'Support' })).toMatchObject({
      status: 422,
      body: { fields: { displayName: expect.stringMatching(/staff/) } },
    });
    await market.context.db.updateTable('users').set({ displayName: 'Support' }).execute();
    expect((await ana.ok('PATCH', '/me', { displayName: 'Support', postcode: '10115' })).postcode).toBe('10115');
  });
});
