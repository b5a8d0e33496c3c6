const { projects, testTimeout } = require('../../jest.config');

// These need the emulators: `npm run test:cloud`.
module.exports = {
  ...projects.find(({ displayName }) => displayName === 'node'),
  displayName: 'backend',
  rootDir: '../..',
  testMatch: ['<rootDir>/test/backend/*.test.ts'],
  testTimeout,
  // They mostly wait for the emulators, so this suits two cores too.
  maxWorkers: 3,
};
