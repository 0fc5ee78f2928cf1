const onNode = (name, more) => ({
  displayName: name,
  roots: ['<rootDir>/test'],
  testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
  transform: {'\\.tsx?$': ['@swc/jest', {jsc: {transform: {react: {runtime: 'automatic'}}}}]},
  ...more,
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    onNode('domain'),
    onNode('rules'),
    onNode('server', {setupFilesAfterEnv: ['<rootDir>/test/support/serverSetup.ts']}),
    onNode('build'),
    '<rootDir>/test/app/jest.config.js',
  ],
};
