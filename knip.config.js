module.exports = {
  entry: [
    'app/**/*.{ts,tsx}',
    'bench/**/main.ts',
    'dev/index.tsx',
    'test/fixtures/strokeWriter.ts',
    'dev/commands/*.ts',
    'plugins/*.js',
    'scripts/criteria/buildCriteria.ts',
    'scripts/slideViewer/page.ts',
    '**/*.test.{ts,tsx}',
  ],
  // markdown-it requires punycode without declaring it, and scripts/buildFonts.mts reads the font.
  ignoreDependencies: ['punycode', '@expo-google-fonts/plus-jakarta-sans'],
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreBinaries: ['ktlint', 'pdftoppm'],
};
