// Writes the license notices of the packages that ship in the app, for Settings > About.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

const OUTPUT_PATH = 'assets/generated/licenses.json';
const NOTICE_FILE_PATTERN = /^(licen[cs]e|copying|notice)/i;

/** A development dependency that scripts/slideViewer bundles into an asset. */
const BUNDLED_DEVELOPMENT_PACKAGES = ['@aiden0z/pptx-renderer'];

/** Dependencies of Expo and React Native that run only on the build machine. */
const BUILD_TOOL_PATTERNS = [
  /^@babel\/(?!runtime$)/,
  /^@expo\/(cli|config.*|env|fingerprint|image-utils|local-build.*|metro|metro-config|plist|require-utils)$/,
  /^@react-native\/(codegen|community-cli-plugin|gradle-plugin)$/,
  /^@types\//,
  /^expo-(dev-client|modules-autolinking|modules-cli)$/,
  /^(babel-preset-expo|commander|flow-parser|metro-source-map|prompts|xml2js|yargs)$/,
];

function readManifest(directory: string) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

/** Looks in each enclosing `node_modules`, as Node does. */
function findPackageDirectory(name: string, parentDirectory: string): string {
  const directory = `${parentDirectory}/node_modules/${name}`;
  if (existsSync(directory)) return directory;
  if (parentDirectory === '.') throw new Error(`package ${name} is not installed`);
  return findPackageDirectory(name, dirname(parentDirectory));
}

function readNoticeText(directory: string): string {
  return readdirSync(directory, { withFileTypes: true })
    .filter((entry) => entry.isFile() && NOTICE_FILE_PATTERN.test(entry.name))
    .map(({ name }) => readFileSync(`${directory}/${name}`, 'utf8').trim())
    .join('\n\n');
}

const noticesByName = new Map<string, { license: string; text: string }>();

function addPackage(name: string, parentDirectory: string): void {
  if (noticesByName.has(name) || BUILD_TOOL_PATTERNS.some((pattern) => pattern.test(name))) return;
  const directory = findPackageDirectory(name, parentDirectory);
  const { dependencies = {}, license = '' } = readManifest(directory);
  const text = readNoticeText(directory);
  if (!license && !text) throw new Error(`package ${name} declares no license`);
  noticesByName.set(name, { license, text });
  for (const dependencyName of Object.keys(dependencies)) addPackage(dependencyName, directory);
}

const rootNames = [...Object.keys(readManifest('.').dependencies), ...BUNDLED_DEVELOPMENT_PACKAGES];
for (const name of rootNames) addPackage(name, '.');

const notices = [...noticesByName]
  .map(([name, notice]) => ({ name, ...notice }))
  .sort((first, second) => first.name.localeCompare(second.name));
mkdirSync(dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, JSON.stringify(notices));
console.log(`Wrote ${notices.length} notices to ${OUTPUT_PATH}`);
