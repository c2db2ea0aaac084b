import path from 'node:path';
import { type Plugin, runnerImport } from 'vite';
import type * as tokens from '../src/utils/theme/tokens';

type Tokens = typeof tokens;

const TOKENS_FILE = path.join(import.meta.dirname, '../src/utils/theme/tokens.ts');

function variables(prefix: string, values: Record<string, string | number>): string {
  return Object.entries(values)
    .map(([name, value]) => `--${prefix}${name}:${value}${typeof value === 'number' ? 'px' : ''};`)
    .join('');
}

function cssOf({ DARK, LIGHT, RADIUS, SPACE, TYPE, WIDTH }: Tokens): string {
  const sizes = [
    variables('space-', SPACE),
    variables('radius-', RADIUS),
    variables('width-', WIDTH),
    ...Object.entries(TYPE).map(([name, { fontSize, lineHeight }]) =>
      variables('', { [`size-${name}`]: fontSize, [`line-${name}`]: lineHeight }),
    ),
  ].join('');
  return `:root{${sizes}${variables('', LIGHT)}}@media(prefers-color-scheme:dark){:root{${variables('', DARK)}}}`;
}

/** Gives the page the app's theme as CSS variables, for what shows before the app runs. */
export const themeVariables: Plugin = {
  name: 'theme-variables',
  async transformIndexHtml() {
    const { module } = await runnerImport<Tokens>(TOKENS_FILE);
    return [{ tag: 'style', children: cssOf(module), injectTo: 'head' }];
  },
};
