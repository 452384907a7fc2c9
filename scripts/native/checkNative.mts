// Checks everything about the device builds that needs no Apple or Android SDK.
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { checkBundles } from './checkBundles.mts';
import { checkProjects } from './checkProjects.mts';

mkdirSync('.cache', { recursive: true });
const projectDirectory = mkdtempSync(join(tmpdir(), 'pauta-prebuild-'));
// `expo export` writes only inside the project.
const outputDirectory = mkdtempSync('.cache/export-');
try {
  checkProjects(projectDirectory);
  checkBundles(outputDirectory);
} finally {
  for (const directory of [projectDirectory, outputDirectory])
    rmSync(directory, { recursive: true });
}
