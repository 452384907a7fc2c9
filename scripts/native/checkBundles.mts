import assert from 'node:assert/strict';
import { globSync, readFileSync, statSync } from 'node:fs';

import { runExpo } from './runExpo.mts';

const MAX_BUNDLE_BYTES = 12_000_000;
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/?(dev|test|bench|scripts|assets\/criteria)\/|node_modules\/(sql\.js|react-native-web)\//;

/** Exports the Hermes bundles, and checks their size and that they hold production code only. */
export function checkBundles(outputDirectory: string): void {
  runExpo([
    'expo',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
  ]);

  for (const platform of ['ios', 'android']) {
    const [bundlePath] = globSync(`${outputDirectory}/_expo/static/js/${platform}/*.hbc`);
    assert.ok(bundlePath, `platform ${platform} has no Hermes bundle`);
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
      sources: string[];
    };
    assert.ok(
      sources.some((source) => /^\/?adapters\//.test(source)),
      `${bundlePath} has no native adapters`,
    );
    assert.deepEqual(
      sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source)),
      [],
    );

    const { size } = statSync(bundlePath);
    assert.ok(
      size < MAX_BUNDLE_BYTES,
      `${bundlePath} has ${size} bytes; the limit is ${MAX_BUNDLE_BYTES}`,
    );
    console.log(
      `${platform}: Hermes bundle of ${(size / 1e6).toFixed(1)} MB, production code only`,
    );
  }
}
