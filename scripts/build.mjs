import { build } from './builds.mjs';

build(...process.argv.slice(2));
