module.exports = {
  testMatch: ['<rootDir>/__tests__/**/*.test.js'],
  // Hooks import a region and start processes.
  testTimeout: 60_000,
  transform: {},
};
