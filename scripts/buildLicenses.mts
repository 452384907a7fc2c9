// Writes the name, license and copyright line of each dependency, for Settings > About.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'assets/licenses.json';
const COPYRIGHT_PATTERN = /^\W*(copyright\s+(?:\(c\)|©|\d{4}).*)$/im;

function readManifest(directory: string) {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

function describePackage(name: string): { name: string; license: string; copyright: string } {
  const directory = `node_modules/${name}`;
  const { license } = readManifest(directory);
  if (typeof license !== 'string') throw new Error(`package ${name} declares no license`);
  const copyrightLines = readdirSync(directory)
    .filter((fileName) => /^licen[cs]e/i.test(fileName))
    .flatMap(
      (fileName) =>
        COPYRIGHT_PATTERN.exec(readFileSync(`${directory}/${fileName}`, 'utf8'))?.[1]?.trim() ?? [],
    );
  return { name, license, copyright: copyrightLines.join('\n') };
}

const packages = Object.keys(readManifest('.').dependencies).map(describePackage);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(packages, null, 2)}\n`);
console.log(`Wrote ${packages.length} packages to ${OUTPUT_PATH}`);
