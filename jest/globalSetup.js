// Sets up one data folder, which tests copy.
const fs = require('node:fs');

module.exports = async () => {
  const { preparedFolder } = require('tsx/cjs/api').require('../server/testing/process.ts', __filename);
  const folder = (process.env.TEMPLATE_DATA_DIR = await preparedFolder());
  process.on('exit', () => fs.rmSync(folder, { recursive: true }));
};
