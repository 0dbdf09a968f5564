// Fails if the export in dist/ holds development code, or a font that the theme does not load.
const assert = require('node:assert/strict');
const { readFileSync } = require('node:fs');
const path = require('node:path');

const EXPORT_DIRECTORY = path.join(__dirname, '../../dist');
const DEVELOPMENT_SOURCE = /^\/(dev|test|e2e|bench)\/|^\/src\/.*__tests__/;
const EXPECTED_FONTS = [
  'BarlowCondensed_600SemiBold',
  'Barlow_400Regular',
  'Barlow_600SemiBold',
  'Barlow_700Bold',
  'DSEG7Classic-Bold',
  'Ionicons',
];

function readExportedJson(relativePath) {
  return JSON.parse(readFileSync(path.join(EXPORT_DIRECTORY, relativePath), 'utf8'));
}

const { fileMetadata } = readExportedJson('metadata.json');
for (const platform of ['ios', 'android']) {
  const { sources } = readExportedJson(`${fileMetadata[platform].bundle}.map`);
  assert.ok(sources.includes('/src/App.tsx'), `The ${platform} source map lacks /src/App.tsx`);
  assert.deepEqual(
    sources.filter((source) => DEVELOPMENT_SOURCE.test(source)),
    [],
  );
}

const assets = Object.values(readExportedJson('assetmap.json'));
const fontNames = assets.filter(({ type }) => /^[ot]tf$/.test(type)).map(({ name }) => name);
assert.deepEqual(fontNames.sort(), EXPECTED_FONTS);

console.log('The iOS and Android exports hold no development code and no unused font.');
