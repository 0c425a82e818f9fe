#!/usr/bin/env node
import { messageOf } from '../src/base/refusal';
import type { Command } from './command';

const USAGE = `Usage:
  bbq-contest-scoring [--port N]                            Serve the app on this computer
  bbq-contest-scoring tally FILE [--json] [--reports DIR]   Print a contest file's standings
  bbq-contest-scoring plan FILE                             Print a contest file with its tables planned
  bbq-contest-scoring merge FILE FILE...                    Print one contest file with the work of all
  bbq-contest-scoring read-teams FILE [--sheet NAME]        Print the teams in a team list`;

// Loaded on demand, so that no command pays for another's libraries.
const COMMANDS = new Map<string, () => Promise<Command>>([
  ['serve', async () => (await import('./serve')).serve],
  ['tally', async () => (await import('./tally')).tally],
  ['plan', async () => (await import('./plan')).plan],
  ['merge', async () => (await import('./merge')).merge],
  ['read-teams', async () => (await import('./readTeams')).readTeams],
]);

async function main(words: string[]): Promise<void> {
  if (words.includes('--help') || words.includes('-h')) return console.log(USAGE);
  const [name = 'serve', ...args] = words[0]?.startsWith('-') ? ['serve', ...words] : words;
  const load = COMMANDS.get(name);
  if (!load) throw new Error(`There is no command "${name}".\n${USAGE}`);
  const command = await load();
  await command(args);
}

main(process.argv.slice(2)).catch((error: unknown) => {
  console.error(messageOf(error));
  process.exitCode = 1;
});
