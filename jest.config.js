const nodeProject = {
  testEnvironment: 'node',
  transform: {
    '\\.jsx?$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(p-map|supercluster|kdbush)/)'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    { ...nodeProject, displayName: 'unit', testMatch: ['<rootDir>/test/unit/**/*.test.js'] },
    {
      ...nodeProject,
      displayName: 'backend',
      testMatch: ['<rootDir>/test/backend/**/*.test.js'],
      setupFiles: ['<rootDir>/test/support/setEmulatorEnvironment.js'],
    },
  ],
};
