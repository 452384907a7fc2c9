module.exports = {
  entry: [
    'app/**/*.{ts,tsx}',
    'bench/**/main.ts',
    'dev/index.tsx',
    'dev/commands/*.ts',
    'dev/server/serveStaticPreview.mts',
    'plugins/*.js',
    'scripts/criteria/buildCriteria.ts',
    'scripts/slideViewer/page.ts',
    '**/*.test.{ts,tsx}',
  ],
  ignore: ['drizzle/**'],
  ignoreExportsUsedInFile: { interface: true, type: true },
  ignoreBinaries: ['ktlint', 'pdftoppm', 'pdftotext'],
};
