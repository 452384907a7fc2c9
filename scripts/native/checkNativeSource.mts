// Lints the Kotlin sources with ktlint and parses the Swift sources. Neither is type-checked.
import { execFileSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';

import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';

/** The parser reports a syntax error as an ERROR node, or as a missing token of zero width. */
function findSyntaxErrors(node: SgNode): SgNode[] {
  const { start, end } = node.range();
  if (node.kind() === 'ERROR' || start.index === end.index) return [node];
  return node.children().flatMap(findSyntaxErrors);
}

registerDynamicLanguage({ swift });
const swiftPaths = globSync('{app-intents,modules,plugins}/**/*.swift');
for (const path of swiftPaths) {
  for (const node of findSyntaxErrors(parse('swift', readFileSync(path, 'utf8')).root())) {
    console.error(`${path}:${node.range().start.line + 1}: syntax error`);
    process.exitCode = 1;
  }
}

const kotlinPaths = globSync('{modules,plugins}/**/*.kt');
execFileSync('ktlint', ['--relative', ...kotlinPaths], { stdio: 'inherit' });
console.log(
  `Parsed ${swiftPaths.length} Swift files and linted ${kotlinPaths.length} Kotlin files`,
);
