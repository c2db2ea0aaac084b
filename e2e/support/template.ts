import fs from 'node:fs';
import { scratchFolder } from '#server/testing/fixtures';
import { preparedFolder } from '#server/testing/process';
import { writeFontConfig } from './fonts';

/** Sets up one data folder, which each test copies, and the font that every browser gets. */
export default async function prepareTemplate() {
  const [data, fonts] = [await preparedFolder(), scratchFolder()];
  process.env.TEMPLATE_DATA_DIR = data;
  process.env.FONTCONFIG_FILE = writeFontConfig(fonts);
  return () => [data, fonts].forEach(folder => fs.rmSync(folder, { recursive: true }));
}
