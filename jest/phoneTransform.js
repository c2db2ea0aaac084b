// babel-jest with one cache for iOS and Android, since Babel's output is the same for both.
const babel = require('babel-jest').default.createTransformer();

module.exports = {
  ...babel,
  getCacheKey: (source, file, options) => babel.getCacheKey(source, file, { ...options, configString: '' }),
};
