const node = name => ({
  displayName: name,
  roots: [`<rootDir>/test/${name}`],
  testMatch: ['**/*.test.ts'],
  transform: {'\\.tsx?$': '@swc/jest'},
});

module.exports = {
  testTimeout: 60_000,
  projects: [node('domain')],
};
