import type { AgeRating } from '#src/utils/rules/game/ageRatings';
import type { PlatformId } from '#src/utils/rules/game/platforms';

/** A video game, one of a pair of versions, a remaster, a remake, a reboot and a compilation. */
export const GAME_CLASSES = ['Q7889', 'Q116809654', 'Q65963104', 'Q4393107', 'Q111223304', 'Q16070115'];
export const CANCELLED = 'Q61475894';

export const PLATFORM_ITEMS: Record<Exclude<PlatformId, 'other'>, string[]> = {
  switch: ['Q19610114'],
  switch2: ['Q122761124'],
  wiiu: ['Q56942'],
  wii: ['Q8079'],
  gamecube: ['Q182172'],
  n64: ['Q184839'],
  snes: ['Q183259'],
  nes: ['Q172742'],
  '3ds': ['Q203597'],
  ds: ['Q170323'],
  gba: ['Q188642'],
  gbc: ['Q203992'],
  gameboy: ['Q186437'],
  ps5: ['Q63184502'],
  ps4: ['Q5014725'],
  ps3: ['Q10683'],
  ps2: ['Q10680'],
  ps1: ['Q10677'],
  vita: ['Q188808'],
  psp: ['Q170325'],
  xboxseries: ['Q98973368', 'Q64513817', 'Q98967383'],
  xboxone: ['Q13361286'],
  xbox360: ['Q48263'],
  xbox: ['Q132020'],
  dreamcast: ['Q184198'],
  saturn: ['Q200912'],
  megadrive: ['Q10676'],
  mastersystem: ['Q209868'],
  gamegear: ['Q751719'],
};

export const RATING_ITEMS: Record<AgeRating, string> = {
  usk0: 'Q14920387',
  usk6: 'Q14920391',
  usk12: 'Q14920392',
  usk16: 'Q14920393',
  usk18: 'Q14920394',
  pegi3: 'Q14915512',
  pegi7: 'Q14915514',
  pegi12: 'Q14915515',
  pegi16: 'Q14915516',
  pegi18: 'Q14915517',
};
