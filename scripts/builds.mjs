import { existsSync, readdirSync, renameSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { ROOT, run } from './run.mjs';

// Progress goes to standard error, which leaves standard output to the command that follows.
const expoExport = (options) => run(`npx expo export ${options}`, process.stderr);

// React Native ships its bytecode compiler for x64 only on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';

function bundleCommand() {
  // Moved into place whole, since another command may be starting from the old file.
  const draft = `dist/cli.${process.pid}.js`;
  run(
    `npx esbuild scripts/cli.ts --bundle --minify --platform=node "--external:*.ttf" --log-level=warning --outfile=${draft}`,
  );
  renameSync(join(ROOT, draft), join(ROOT, 'dist', 'cli.js'));
}

const BUILDS = {
  // The page is no sign of a finished build, since its template is copied first.
  web: { makes: 'web/sw.js', make: () => expoExport('-p web --output-dir dist/web') },
  phones: {
    makes: 'phones/metadata.json',
    make: () => expoExport(`-p ios -p android ${bytecode} --output-dir dist/phones`),
  },
  command: { makes: 'cli.js', make: bundleCommand },
};

function lastSourceChange() {
  const statsIn = (folder, recursive) =>
    readdirSync(join(ROOT, folder), { recursive }).map((name) => statSync(join(ROOT, folder, name)));
  const sources = [
    ...statsIn('.', false).filter((each) => each.isFile()),
    ...['src', 'scripts', 'assets', 'plugins', 'public'].flatMap((folder) => statsIn(folder, true)),
  ];
  return Math.max(...sources.map(({ mtimeMs }) => mtimeMs));
}

/** Builds `web`, `phones` or `command` into dist/, unless what is there is newer than the source. */
export function build(...names) {
  for (const { makes, make } of names.map((name) => BUILDS[name])) {
    const built = join(ROOT, 'dist', makes);
    if (!existsSync(built) || statSync(built).mtimeMs < lastSourceChange()) make();
  }
}
