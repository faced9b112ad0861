import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';

import { Language, Parser } from 'web-tree-sitter';

import { listFiles } from '../listFiles';

// This checks syntax, not types. Run it after prebuild, with `--liftoff-only`, which skips V8's
// costly optimisation of the grammars.

const GRAMMARS = [
  { name: 'swift', extension: '.swift' },
  { name: 'kotlin', extension: '.kt' },
];
const files = ['modules', 'ios', 'android'].flatMap(listFiles);

async function createParser(grammarName: string): Promise<Parser> {
  await Parser.init();
  const grammarFile = `node_modules/tree-sitter-wasms/out/tree-sitter-${grammarName}.wasm`;
  return new Parser().setLanguage(await Language.load(grammarFile));
}

function hasSyntaxError(parser: Parser, source: string): boolean {
  return parser.parse(source)?.rootNode.hasError ?? true;
}

for (const { name, extension } of GRAMMARS) {
  test(`the ${name} parser reports an unbalanced brace`, async () => {
    assert(hasSyntaxError(await createParser(name), 'class Example {'));
  });

  test(`each ${name} file parses`, async () => {
    const parser = await createParser(name);
    const sourceFiles = files.filter((file) => file.endsWith(extension));

    assert.notEqual(sourceFiles.length, 0);
    assert.deepEqual(
      sourceFiles.filter((file) => hasSyntaxError(parser, fs.readFileSync(file, 'utf8'))),
      [],
    );
  });
}
