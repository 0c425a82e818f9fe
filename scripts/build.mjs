// `node scripts/build.mjs web` writes dist/web, and `phones` writes the iOS and Android bundles to dist/phones.
import { run } from './run.mjs';

// React Native ships its bytecode compiler for x64 only on Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? '--no-bytecode' : '';
const PLATFORMS = { web: '-p web', phones: `-p ios -p android ${bytecode}` };

const target = process.argv[2];
run(`npx expo export ${PLATFORMS[target]} --output-dir dist/${target}`);
