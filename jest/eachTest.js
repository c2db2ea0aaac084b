// Closes the app after each screen test, and fails the test if anything called console.error.
const { format } = require('node:util');
const { cleanupAsync, configure } = require('@testing-library/react-native/pure');

const { dropRequests } = require('./network');

configure({ asyncUtilTimeout: 20_000 });

const errors = [];
const printError = console.error;
console.error = (...parts) => {
  errors.push(format(...parts));
  printError(...parts);
};

// Runs before Testing Library's own clean-up, which leaves the app running unattended for a moment.
afterEach(async () => {
  await cleanupAsync();
  await dropRequests();
  if (errors.length > 0) throw new Error(`console.error was called:\n\n${errors.splice(0).join('\n\n')}`);
});
