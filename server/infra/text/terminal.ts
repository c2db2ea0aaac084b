import { cleanText } from '#src/utils/rules/core/text';

/** Prints without control characters, so that members' text cannot steer the terminal. */
export function print(text: string): void {
  process.stdout.write(`${cleanText(text)}\n`);
}

export function printError(text: string): void {
  process.stderr.write(`${cleanText(text)}\n`);
}

export function count(value: number): string {
  return value.toLocaleString('en');
}

export type Progress = (done: number, total?: number) => void;

/** Reports on standard error at the first step, then once a second, then at the last. */
export function progressPrinter(unit: string): Progress {
  let last = 0;
  return (done, total) => {
    if (done !== total && Date.now() - last < 1000) return;
    last = Date.now();
    printError(`${count(done)}${total === undefined ? '' : ` of ${count(total)}`} ${unit}`);
  };
}
