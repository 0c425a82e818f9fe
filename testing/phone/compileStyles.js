// Compiles the Tailwind classes as Metro does for a phone, once for the whole run. styles.ts loads them.
const { exec } = require('node:child_process');
const { mkdirSync, writeFileSync } = require('node:fs');
const { promisify } = require('node:util');

const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const { NATIVEWIND } = require('../../plugins/nativewindOptions');

const FOLDER = 'node_modules/.cache/phone-styles';

async function compileFor(platform) {
  const env = { ...process.env, NATIVEWIND_OS: platform };
  const { stdout } = await promisify(exec)(`npx tailwindcss --input ${NATIVEWIND.input}`, { env });
  const styles = cssToReactNativeRuntime(stdout, { ...cssToReactNativeRuntimeOptions, ...NATIVEWIND });
  mkdirSync(FOLDER, { recursive: true });
  writeFileSync(`${FOLDER}/${platform}.json`, JSON.stringify(styles));
}

module.exports = () => Promise.all(['ios', 'android'].map(compileFor));
