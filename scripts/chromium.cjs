const fs = require('node:fs');
const path = require('node:path');

/**
 * The Chromium in the CHROMIUM setting or on PATH. Without one, Playwright uses its own download. The headless shell
 * needs a quarter less time than the whole browser, but shows no notifications.
 */
exports.findChromium = ({ whole = false } = {}) => {
  const folders = (process.env.PATH ?? '').split(path.delimiter);
  const names = [...(whole ? [] : ['chromium-headless-shell']), 'chromium', 'chromium-browser', 'google-chrome'];
  const candidates = names.flatMap(name => folders.map(folder => path.join(folder, name)));
  return process.env.CHROMIUM ?? candidates.find(file => fs.existsSync(file));
};
