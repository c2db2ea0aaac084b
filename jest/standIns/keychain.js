// react-native-keychain: one entry for each service, `false` for none, and a rejection when the system refuses.
const { ACCESSIBLE } = jest.requireActual('react-native-keychain/src/enums');

const APP_SERVICE = 'the app’s own id';
const keychain = { entries: new Map() };

function refuseIf(isRefused) {
  if (isRefused) throw new Error('User interaction is not allowed.');
}

const library = {
  ACCESSIBLE,
  getGenericPassword: jest.fn(async ({ service = APP_SERVICE } = {}) => {
    refuseIf(keychain.isLocked);
    const entry = keychain.entries.get(service);
    return entry ? { service, username: entry.username, password: entry.password, storage: 'keychain' } : false;
  }),
  setGenericPassword: jest.fn(async (username, password, { service = APP_SERVICE, ...options } = {}) => {
    refuseIf(keychain.isLocked || keychain.failsWrites);
    keychain.entries.set(service, { username, password, ...options });
    return { service, storage: 'keychain' };
  }),
  resetGenericPassword: jest.fn(async ({ service = APP_SERVICE } = {}) => {
    keychain.entries.delete(service);
    return true;
  }),
};

beforeEach(() => {
  Object.assign(keychain, { isLocked: false, failsWrites: false }).entries.clear();
});

module.exports = { keychain, library };
