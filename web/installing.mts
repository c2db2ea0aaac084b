import { hash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { transformWithOxc, type Plugin } from 'vite';

const read = (name: string): string => fs.readFileSync(path.join(import.meta.dirname, name), 'utf8');

/** Adds the home screen's icons, and the service worker, whose name must not change from build to build. */
export const installing: Plugin = {
  name: 'installing',
  async generateBundle(_options, bundle) {
    const emit = (fileName: string, source: string | Buffer): string =>
      this.emitFile({ type: 'asset', fileName, source });
    const icon = read('icon.svg');
    // A system that cuts its own shape wants the colour up to the edges. The mark is inside its safe zone.
    const shapes = { any: icon, maskable: icon.replace(/ rx="\d+"/, '') };
    for (const [purpose, svg] of Object.entries(shapes))
      for (const size of [192, 512])
        emit(
          `icons/${purpose}-${size}.png`,
          await sharp(Buffer.from(svg), { density: 400 }).resize(size).png().toBuffer(),
        );
    const { code } = await transformWithOxc(read('sw.ts'), 'sw.ts');
    // It imports only a type, and a classic worker cannot have the empty export that marks a module.
    const script = code.replace('export {};', '');
    const files = Object.keys(bundle)
      .filter(name => name.startsWith('assets/'))
      .map(name => `/${name}`);
    // Any private page will do as the shell, since the server writes no first view into it.
    const build = { cache: hash('sha1', files.join()), shell: '/account', files };
    emit('sw.js', `const BUILD = ${JSON.stringify(build)};\n${script}`);
  },
};
