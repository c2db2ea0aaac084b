import { PLATFORM_IDS, type PlatformId, PLATFORMS } from '../../../src/utils/rules/platforms';
import { wordsOf } from '../../infra/text/words';

const OTHER_NAMES: Partial<Record<PlatformId, string[]>> = {
  ps1: ['PSX', 'PS one'],
  xbox: ['Original Xbox', 'Xbox Classic'],
  xbox360: ['X360'],
  xboxone: ['XOne', 'XB1'],
  xboxseries: ['Xbox Series X', 'Xbox Series S', 'Xbox Series S/X', 'XSX'],
  snes: ['Super NES', 'Super Nintendo Entertainment System', 'Super Famicom'],
  nes: ['Famicom'],
  gamecube: ['GC', 'GCN', 'NGC'],
  switch: ['NS', 'NSW'],
  vita: ['PSV'],
  ds: ['NDS'],
  '3ds': ['New Nintendo 3DS'],
};

function nameKey(name: string): string {
  return wordsOf(name)
    .join('')
    .replace(/^(sony|microsoft|nintendo)/, '')
    .replace('playstation', 'ps');
}

const BY_NAME = new Map(
  PLATFORM_IDS.flatMap(id =>
    [id, PLATFORMS[id].name, PLATFORMS[id].short, ...(OTHER_NAMES[id] ?? [])].map(name => [nameKey(name), id] as const),
  ),
);

export function platformNamed(name: string): PlatformId | undefined {
  return BY_NAME.get(nameKey(name));
}
