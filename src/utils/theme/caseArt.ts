import { CASE_PALETTES, type CasePalette } from './caseColors';

/** In hundredths of the case's width. The case is 133 high. */
export interface Shape {
  left: number;
  top: number;
  width: number;
  height: number;
  isRound?: boolean;
  degrees?: number;
}

export interface CaseArt extends CasePalette {
  shapes: Shape[];
  initial: string;
}

const circle = (x: number, y: number, radius: number): Shape => ({
  ...square(x, y, 2 * radius),
  isRound: true,
});
const square = (x: number, y: number, side: number, degrees?: number): Shape => bar(x, y, side, side, degrees);
function bar(x: number, y: number, width: number, height: number, degrees?: number): Shape {
  return { left: x - width / 2, top: y - height / 2, width, height, degrees };
}

const MOTIFS: Shape[][] = [
  [circle(50, 70, 38)],
  [square(50, 70, 60, 45)],
  [square(24, 136, 80, 45), square(84, 140, 64, 45), circle(80, 32, 9)],
  [bar(50, 70, 200, 46, -24), bar(50, 108, 200, 7, -24)],
  [circle(14, 150, 52), circle(88, 156, 50), circle(78, 34, 12)],
  [bar(14, 126, 20, 30), bar(38, 126, 20, 52), bar(62, 126, 20, 38), bar(86, 126, 20, 84)],
  [circle(96, 22, 48), circle(4, 124, 30)],
  [bar(50, 103, 100, 4), bar(50, 113, 100, 7), bar(50, 127, 100, 13)],
];

/** Spreads titles that differ in one letter, as sequels do, far apart. */
function hashOf(text: string): number {
  return [...text].reduce((hash, letter) => Math.imul(hash ^ letter.charCodeAt(0), 16_777_619) >>> 0, 2_166_136_261);
}

/** A title always gets the same art. The initial is for a case that is too small for the title. */
export function caseArt(title: string): CaseArt {
  const hash = hashOf(title);
  const name = title.replace(/^(the|an?) /i, '');
  return {
    ...CASE_PALETTES[hash % CASE_PALETTES.length],
    shapes: MOTIFS[Math.floor(hash / CASE_PALETTES.length) % MOTIFS.length],
    initial: /[\p{L}\p{N}]/u.exec(name)?.[0].toUpperCase() ?? '',
  };
}
