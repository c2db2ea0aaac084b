// @react-native-community/geolocation: the first request for a position brings up the system's prompt.
const CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

/** `answer` is what the member says to the prompt. Without `coords` the phone finds no position. */
const location = {};

function getCurrentPosition(found, failed) {
  if (location.access === 'unasked' && !location.configuration?.skipPermissionRequests) {
    location.prompts++;
    location.access = location.answer;
  }
  const { access, coords } = location;
  const fail = (code, message) => failed({ ...CODES, code, message });
  queueMicrotask(() => {
    if (access !== 'allowed') fail(CODES.PERMISSION_DENIED, 'Location permission was not granted.');
    else if (!coords) fail(CODES.POSITION_UNAVAILABLE, 'No location provider available.');
    else
      found({ coords: { accuracy: 20, altitude: null, heading: null, speed: null, ...coords }, timestamp: Date.now() });
  });
}

const geolocation = {
  setRNConfiguration: configuration => Object.assign(location, { configuration }),
  getCurrentPosition: jest.fn(),
};

beforeEach(() => {
  Object.assign(location, { access: 'unasked', answer: 'allowed', prompts: 0, coords: null });
  geolocation.getCurrentPosition.mockReset().mockImplementation(getCurrentPosition);
});

module.exports = { location, geolocation };
