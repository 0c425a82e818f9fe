import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import { runInNewContext } from 'node:vm';

import { transformSync } from '@babel/core';
import { buildSync } from 'esbuild';

const BINARIES = { 'linux x64': 'linux64-bin/hermes', 'darwin x64': 'osx-bin/hermes', 'win32 x64': 'win64-bin/hermes' };
const binary = BINARIES[`${process.platform} ${process.arch}`];
const skip = !binary && 'hermes-engine-cli has no binary for this machine';

function bundle(): string {
  const [{ text }] = buildSync({
    entryPoints: [join(__dirname, 'job.ts')],
    banner: { js: readFileSync(join(__dirname, 'standIns.js'), 'utf8') },
    bundle: true,
    write: false,
    target: 'es2020',
    supported: { 'async-await': false },
    jsx: 'automatic',
  }).outputFiles;
  // This Hermes has no classes or block scope, so they are lowered, as Expo's preset does for it.
  const plugins = ['@babel/plugin-transform-classes', '@babel/plugin-transform-block-scoping'];
  return transformSync(text, { plugins, configFile: false, babelrc: false, compact: false }).code;
}

test('storing, scoring and report building give the same output on Hermes as on Node', { skip }, () => {
  const code = bundle();
  let onNode = '';
  runInNewContext(code, { print: (text) => (onNode = text) });
  const hermes = join(dirname(require.resolve('hermes-engine-cli/package.json')), binary);
  const onHermes = execFileSync(hermes, ['-w', '-'], { input: code, encoding: 'utf8', maxBuffer: 2 ** 26 });
  assert.match(onNode, /Tie broken by random draw/);
  assert.deepEqual(JSON.parse(onHermes), JSON.parse(onNode));
});
