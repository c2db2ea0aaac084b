// Controls, and the marks that reverse the direction of the text after them.
const INVISIBLE = /(?![\n\t])[\p{Cc}\u202a-\u202e\u2066-\u2069]/gu;

export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(INVISIBLE, '').trim();
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

// Spaces, joiners, fillers, marks without a letter, and the blank Braille cell.
const BLANK = /[\s\p{Default_Ignorable_Code_Point}\p{Cf}\p{Mn}\u2800]/gu;

export function visibleLength(text: string): number {
  return text.replace(BLANK, '').length;
}
