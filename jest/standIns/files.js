// The app's cache folder, and the system's “Save as” and “Open”.

/** `outcome` is 'saved', 'dismissed' or 'failed'. `cache` maps paths to bytes, and `saved` file names to bytes. `chosen` is the content of the file that is opened. */
const files = {};

const fileAccess = {
  Dirs: { CacheDir: '/app cache' },
  FileSystem: {
    // It writes the body of any answer, a refusal's too.
    async fetch(url, { headers, path }) {
      const answer = await fetch(url.replace(/^https?:\/\/[^/]+/, global.reachableServer), { headers });
      files.cache.set(path, Buffer.from(await answer.arrayBuffer()));
      return { ok: answer.ok, status: answer.status, getHeader: name => answer.headers.get(name) ?? undefined };
    },
    readFile: async path => files.cache.get(path).toString(),
    exists: async path => files.cache.has(path),
    unlink: async path => void files.cache.delete(path),
  },
};

const errors = jest.requireActual('../../node_modules/@react-native-documents/picker/src/errors');
const picker = {
  ...errors,
  types: { csv: ['text/csv', 'text/comma-separated-values'], plainText: 'text/plain' },
  pick: async () => [{ uri: 'content://documents/2', size: files.chosen.length }],
  async keepLocalCopy({ files: [{ uri, fileName }] }) {
    files.cache.set(`/app cache/${fileName}`, files.chosen);
    return [{ status: 'success', sourceUri: uri, localUri: encodeURI(`file:///app cache/${fileName}`) }];
  },
  async saveDocuments({ sourceUris: [uri], fileName }) {
    if (files.outcome === 'dismissed')
      throw Object.assign(new Error('user canceled'), { code: errors.errorCodes.OPERATION_CANCELED });
    if (files.outcome === 'failed') return [{ uri: '', name: null, error: 'No space left on device' }];
    files.saved.set(fileName, files.cache.get(decodeURI(uri).replace('file://', '')));
    return [{ uri: 'content://documents/1', name: fileName, error: null }];
  },
};

beforeEach(() => {
  Object.assign(files, { outcome: 'saved', cache: new Map(), saved: new Map() });
});

module.exports = { files, fileAccess, picker };
