const { mkdirSync, writeFileSync } = require('node:fs');
const { dirname, join } = require('node:path');

/** Writes `content` at `relativePath` inside the native project that `modConfig` modifies. */
module.exports = function writeProjectFile(modConfig, relativePath, content) {
  const filePath = join(modConfig.modRequest.platformProjectRoot, relativePath);
  mkdirSync(dirname(filePath), { recursive: true });
  writeFileSync(filePath, content);
};
