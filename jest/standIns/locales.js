// react-native-localize, with the languages that a test puts into `device.languages`.
const device = { languages: [] };

beforeEach(() => {
  device.languages = ['en-GB'];
});

const library = {
  getLocales: () =>
    device.languages.map(languageTag => {
      const [languageCode, countryCode] = languageTag.split('-');
      return { languageTag, languageCode, countryCode, isRTL: false };
    }),
};

module.exports = { device, library };
