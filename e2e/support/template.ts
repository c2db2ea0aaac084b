import fs from 'node:fs';
import { preparedFolder } from '#server/testing/process';

/** Sets up one data folder, which each test copies. */
export default async function prepareTemplate() {
  const folder = await preparedFolder();
  process.env.TEMPLATE_DATA_DIR = folder;
  return () => fs.rmSync(folder, { recursive: true });
}
