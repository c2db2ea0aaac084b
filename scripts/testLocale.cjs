// Every test runs in this time zone and language, whatever the machine has. Child processes inherit them.
const TEST_LOCALE = { TZ: 'Europe/Berlin', LC_ALL: 'C.UTF-8', LANGUAGE: 'en' };
Object.assign(process.env, TEST_LOCALE);

exports.TEST_LOCALE = TEST_LOCALE;
