// Lints the Kotlin sources with ktlint and parses the Swift and Java sources. None is type-checked.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

import java from '@ast-grep/lang-java';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

/** The parser reports a syntax error as an ERROR node, or as a missing token of zero width. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

/** Reports the syntax errors of the sources in `language`, and returns the number of files. */
function parseSources(language: 'java' | 'swift'): number {
  const paths = globSync(`{app-intents,modules,plugins}/**/*.${language}`);
  for (const path of paths) {
    for (const node of findSyntaxErrors(parse(language, readFileSync(path, 'utf8')).root())) {
      console.error(`${path}:${node.range().start.line + 1}: syntax error`);
      process.exitCode = 1;
    }
  }
  return paths.length;
}

registerDynamicLanguage({ java, swift });
const parsedFileCount = parseSources('swift') + parseSources('java');

const kotlinPaths = globSync('{modules,plugins}/**/*.kt');
execFileSync('ktlint', ['--relative', ...kotlinPaths], { stdio: 'inherit' });
console.log(
  `Parsed ${parsedFileCount} Swift and Java files and linted ${kotlinPaths.length} Kotlin files`,
);
