import { TextDecoder as FullTextDecoder } from '@exodus/bytes/encoding.js';

import type { Sheet } from '../directory/teamList/rows';

const OwnTextDecoder = globalThis.TextDecoder;

/** The sheets of a team list file. The libraries that read it are loaded here, and no sooner. */
export async function openTeamList(bytes: Uint8Array): Promise<[Sheet, ...Sheet[]]> {
  // A phone's own decodes only UTF-8, and jschardet asks it for others.
  globalThis.TextDecoder = FullTextDecoder;
  try {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- The app is one bundle, so this is what defers it.
    const { sheetsIn } = require('../directory/teamList/file') as typeof import('../directory/teamList/file');
    return await sheetsIn(bytes);
  } finally {
    globalThis.TextDecoder = OwnTextDecoder;
  }
}
