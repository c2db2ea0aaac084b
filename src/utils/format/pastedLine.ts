/** A pasted line as it is shown, with a dot between a table's cells. */
export function pastedLineText(line: string): string {
  return line.replace(/\t+/g, ' · ');
}
