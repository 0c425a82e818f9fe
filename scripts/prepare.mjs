// npm runs this to make the package, from a checkout or a git URL, and also after an install in a checkout.
import { execSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { ROOT, run } from './run.mjs';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isInstallInPlace = env.npm_command !== 'pack' && resolve(env.INIT_CWD ?? '') === resolve(ROOT);
const isInGitClone = env._PACOTE_NO_PREPARE_ !== undefined;

/** For `npm install -g GIT_URL`, npm links its temporary clone where the package is about to be unpacked. */
function removeLinkToClone() {
  const link = join(execSync('npm root -g', { encoding: 'utf8' }).trim(), env.npm_package_name);
  rmSync(link);
  mkdirSync(link);
}

if (isInstallInPlace && isGlobal && isInGitClone) removeLinkToClone();
else if (!isInstallInPlace || isGlobal) run('node scripts/install.mjs && node scripts/build.mjs web command');
