// The app's cache folder, and the system's “Save as”.

/** `outcome` is 'saved', 'dismissed' or 'failed'. `cache` maps paths to bytes, and `saved` file names to bytes. */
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
