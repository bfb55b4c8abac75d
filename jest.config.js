/** Packages that ship only as ES modules, or as source for Metro. */
const TO_TRANSFORM = [
  '@?expo',
  '@?react-native',
  '@rnmapbox',
  '@gorhom',
  '@shopify',
  '@exodus',
  'standard-navigation',
  'flatbush',
  'flatqueue',
  'tileserver-gl-styles',
];

function phone(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  const [babel, options] = transform['\\.[jt]sx?$'];
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['<rootDir>/test/phone/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/native/setup.js'],
    transform: {
      '\\.[jt]sx?$': [
        babel,
        {
          ...options,
          presets: ['expo/internal/babel-preset'],
          plugins: [require.resolve('./test/phone/requireContext')],
        },
      ],
      '\\.pbf$': 'jest-expo/src/preset/assetFileTransformer',
    },
    transformIgnorePatterns: [`/node_modules/(?!${TO_TRANSFORM.join('|')})`],
  };
}

module.exports = {
  maxWorkers: 2,
  testTimeout: 60_000,
  projects: [
    phone('ios'),
    phone('android'),
    { displayName: 'build', roots: ['<rootDir>/test/phone/build'], transform: {} },
  ],
};
