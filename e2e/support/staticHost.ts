import { once } from 'node:events';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { basename, join } from 'node:path';

import sirv from 'sirv';

const BUILD = join(__dirname, '..', '..', 'dist', 'web');
const SCRIPTS = '_expo/static/js/web';

/** A plain file server of the test's own, with the built app under `path`. */
export async function startHost(root: string, path: string) {
  const folder = join(root, path);
  // Many hosts leave these folders out of an upload.
  cpSync(BUILD, folder, { recursive: true, filter: (file) => basename(file) !== 'node_modules' });
  const server = createServer(sirv(root, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');

  /** The files of another version, in which `window.release` is the given name. */
  function filesOf(release: string) {
    const read = (file: string) => readFileSync(join(BUILD, file), 'utf8');
    const [script] = readdirSync(join(BUILD, SCRIPTS));
    const renamed = (file: string) => read(file).replaceAll(script, `${release}.js`);
    return {
      [`${SCRIPTS}/${release}.js`]: `window.release = '${release}';\n${read(`${SCRIPTS}/${script}`)}`,
      'index.html': renamed('index.html'),
      'sw.js': renamed('sw.js').replace(/revision:"\w+"/g, `revision:"${release}"`),
    };
  }

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}${path}`,
    /** Replaces the app with another version. `late` names a file whose upload has not arrived. */
    publish(release: string, late?: RegExp) {
      for (const script of readdirSync(join(folder, SCRIPTS))) rmSync(join(folder, SCRIPTS, script));
      for (const [file, contents] of Object.entries(filesOf(release))) {
        if (!late?.test(file)) writeFileSync(join(folder, file), contents);
      }
    },
    stop: () => new Promise((closed) => server.close(closed).closeAllConnections()),
  };
}
