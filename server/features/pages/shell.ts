// The built web app's index.html, and what the server writes into it.
import fs from 'node:fs/promises';
import path from 'node:path';
import { codeOf } from '#server/infra/errors';
import { preloadAddress } from '#src/utils/rules/core/site';
import { markup } from './markup';
import { headTags } from './previews/headTags';
import type { Preview } from './previews/preview';

/** Vite's list of what it built. */
type Manifest = Record<string, { file: string; name?: string; isEntry?: boolean; imports?: string[] }>;

async function readManifest(root: string): Promise<Manifest> {
  try {
    return JSON.parse(await fs.readFile(path.join(root, 'manifest.json'), 'utf8'));
  } catch (error) {
    // `npm run dev` builds nothing.
    if (codeOf(error) === 'ENOENT') return {};
    throw error;
  }
}

/** A screen's own file and those that it imports. */
function scriptsOf(manifest: Manifest, screen: string): string[] {
  const keys = new Set(Object.keys(manifest).filter(key => manifest[key].name === `${screen}Page`));
  for (const key of keys) for (const imported of manifest[key].imports ?? []) keys.add(imported);
  return [...keys].flatMap(key => (manifest[key].isEntry ? [] : `/${manifest[key].file}`));
}

/** The files are read each time, so that a page never names the scripts of an earlier build. */
export async function writePage(root: string, publicUrl: string, preview: Preview, screen?: string): Promise<string> {
  const [shell, manifest] = await Promise.all([fs.readFile(path.join(root, 'index.html'), 'utf8'), readManifest(root)]);
  const scripts = screen ? scriptsOf(manifest, screen).filter(script => !shell.includes(script)) : [];
  const preloads = markup`${[
    scripts.map(script => markup`<link rel="modulepreload" href="${script}" crossorigin>`),
    preview.requests?.map(route => markup`<link rel="preload" as="fetch" href="${preloadAddress(route)}" crossorigin>`),
  ]}`;
  // One pass with a function, so that nothing in a member's text is taken for a place or a pattern.
  return shell.replace(/<title>.*?<\/title>|<\/head>|<body>/g, place => {
    if (place === '</head>') return preloads.source + place;
    return place === '<body>' ? place + (preview.firstView?.source ?? '') : headTags(preview, publicUrl).source;
  });
}
