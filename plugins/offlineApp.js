// Makes `expo export -p web` write the service worker, which Expo has no later step for.
const { createHash } = require('node:crypto');
const { readdirSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { buildSync } = require('esbuild');

const ROOT = join(__dirname, '..');

/** Hosts do not serve hidden files. */
const publicFiles = () => readdirSync(join(ROOT, 'public')).filter((name) => !name.startsWith('.'));

const assetFiles = ({ name, scales, type }) =>
  scales.map((scale) => `assets/${name}${scale === 1 ? '' : `@${scale}x`}.${type}`);

/** Bundles and assets carry a hash in their names. The page and its icons share one revision. */
function precacheList(bundles, assets) {
  const hashed = [...bundles, ...assets.flatMap(assetFiles)].sort();
  const inputs = ['app.json', ...publicFiles().map((name) => join('public', name))];
  const hash = createHash('sha256').update(hashed.join());
  for (const input of inputs) hash.update(readFileSync(join(ROOT, input)));
  const revision = hash.digest('hex').slice(0, 16);
  return [...hashed.map((url) => ({ url, revision: null })), ...publicFiles().map((url) => ({ url, revision }))];
}

function serviceWorkerFor({ artifacts, assets }) {
  const bundles = artifacts.filter(({ type }) => type === 'js' || type === 'css').map(({ filename }) => filename);
  const { outputFiles } = buildSync({
    entryPoints: [join(__dirname, 'serviceWorker.js')],
    define: { BUNDLES: JSON.stringify(bundles), PRECACHE: JSON.stringify(precacheList(bundles, assets)) },
    bundle: true,
    minify: true,
    write: false,
  });
  return { type: 'worker', filename: 'sw.js', originFilename: 'sw.js', metadata: {}, source: outputFiles[0].text };
}

exports.withOfflineApp = (config) => {
  // With one bundle, a page that stays open through an update never asks for a part that has been replaced.
  process.env.EXPO_NO_BUNDLE_SPLITTING = '1';
  config.transformer.assetPlugins = [...config.transformer.assetPlugins, require.resolve('./flatAssets')];

  const serialize = config.serializer.customSerializer;
  const serializeWithWorker = async (entryPoint, preModules, graph, options) => {
    const output = await serialize(entryPoint, preModules, graph, options);
    const { platform, dev } = graph.transformOptions;
    if (platform === 'web' && !dev) output.artifacts?.push(serviceWorkerFor(output));
    return output;
  };
  // Expo marks its serializer, so as not to call it from within itself.
  config.serializer.customSerializer = Object.assign(serializeWithWorker, serialize);
  return config;
};
