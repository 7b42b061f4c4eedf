const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1', '\\.css$': '<rootDir>/src/testing/empty.ts' };

const UNTRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'nativewind',
  '@gluestack-ui',
  'lucide-react-native',
  'victory',
  'standard-navigation',
];

/** Components, under jest-expo's stand-in for each phone. */
const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/{components,src}/**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver',
  moduleNameMapper,
  setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{demo,domain,releases,server,src}/**/*.test.ts'],
      moduleNameMapper,
      transform: { '\\.m?[jt]s$': ['@swc/jest', { jsc: { target: 'es2022' } }] },
      // These are published as ES modules only.
      transformIgnorePatterns: ['/node_modules/(?!(.*/)?(content-disposition|cookie|hucre)/)'],
    },
    phone('ios'),
    phone('android'),
  ],
};
