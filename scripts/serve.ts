import { once } from 'node:events';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import sirv from 'sirv';

import { messageOf, Refusal } from '../src/base/refusal';
import type { Command } from './command';

// Fixed, because a browser keeps its data by address: another port would look like an empty app.
const DEFAULT_PORT = '8227';
const LOOPBACK = '127.0.0.1';

export const serve: Command = async (args) => {
  const { port } = parseArgs({ args, options: { port: { type: 'string', default: DEFAULT_PORT } } }).values;
  if (!/^[1-9]\d*$/.test(port) || Number(port) > 65_535) {
    throw new Refusal(`"${port}" is not a port`, 'Give a whole number from 1 to 65535.');
  }
  // This path holds from scripts/ and from the packaged command in dist/ alike.
  const files = sirv(join(__dirname, '..', 'dist', 'web'), { etag: true, maxAge: 0 });
  await once(createServer(files).listen(Number(port), LOOPBACK), 'listening').catch((error: unknown) => {
    throw new Refusal(`Port ${port} can't be used`, `The app may be running already (${messageOf(error)}).`);
  });
  console.log(`BBQ Contest Scoring is at http://${LOOPBACK}:${port}`);
};
