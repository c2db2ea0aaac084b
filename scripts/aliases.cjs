// An import such as `#src/utils/…` starts at the project's root. Node and TypeScript read the aliases from package.json,
// whose copy in dist leads to the built files. The other tools get them from here, so that they also find `.web` twins.
const path = require('node:path');
const { imports } = require('../package.json');

const folders = Object.keys(imports).map(alias => alias.slice(1, -2));

/** Its one group is the folder. */
exports.ALIAS = new RegExp(`^#(${folders.join('|')})/`);
exports.ALIAS_TARGET = path.join(__dirname, '..', '$1/');

/** As webpack writes them, which is how dependency-cruiser takes them. */
exports.resolve = { alias: Object.fromEntries(folders.map(name => [`#${name}`, path.join(__dirname, '..', name)])) };
