import { readFileSync, statSync } from 'node:fs';

import { messageOf, Refusal, unreadableFile } from '../src/base/refusal';
import type { FileLimit } from '../src/contest/limits';
import { checkFileSize } from '../src/contest/limits';

/** Takes the words after the command's name. What it throws goes to standard error, with exit status 1. */
export type Command = (args: string[]) => void | Promise<void>;

/** Reads the one file that a command was given, refusing by size first. */
export function readInput(positionals: readonly string[], limit: FileLimit): Uint8Array {
  const [path, extra] = positionals;
  if (path === undefined || extra !== undefined) throw new Refusal('Name one file', 'Run with --help for the usage.');
  try {
    checkFileSize(statSync(path).size, limit);
    return readFileSync(path);
  } catch (error) {
    throw error instanceof Refusal ? error : unreadableFile(messageOf(error));
  }
}

export const printJson = (value: unknown): void => console.log(JSON.stringify(value, null, 2));
