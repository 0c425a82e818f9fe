// Exports every asset straight into assets/, because static hosts commonly skip folders named node_modules.
const EXPORTED_FOLDER = /(\?export_path=\.\/assets)\/.*/;

module.exports = (asset) => ({ ...asset, httpServerLocation: asset.httpServerLocation.replace(EXPORTED_FOLDER, '$1') });
