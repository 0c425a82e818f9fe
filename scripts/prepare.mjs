// npm runs this to make the package, from a checkout or a git URL, and also after an install in a checkout.
import { execSync } from 'node:child_process';
import { mkdirSync, realpathSync, unlinkSync } from 'node:fs';
import { join, resolve, sep } from 'node:path';

import { ROOT, run } from './run.mjs';

const { env } = process;
const isGlobal = env.npm_config_global === 'true';
const isInstallInPlace = env.npm_command !== 'pack' && resolve(env.INIT_CWD ?? '') === resolve(ROOT);
const isNpmsOwnClone = () => realpathSync(ROOT).startsWith(realpathSync(env.npm_config_cache) + sep);

/**
 * For `npm install -g GIT_URL`, npm links its temporary clone where the package is about to be unpacked. Left there,
 * the link takes the package into the clone, which npm then deletes.
 */
function removeLinkToClone() {
  const link = join(execSync('npm root -g', { encoding: 'utf8' }).trim(), env.npm_package_name);
  if (realpathSync(link) !== realpathSync(ROOT)) return;
  unlinkSync(link);
  mkdirSync(link);
}

if (isInstallInPlace && isGlobal && isNpmsOwnClone()) removeLinkToClone();
else if (!isInstallInPlace || isGlobal) run('node scripts/install.mjs && node scripts/build.mjs web command');
