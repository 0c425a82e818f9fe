// An exported browser app uses relative addresses, so that one build works under any path.
// A phone build must not, or Android would look for its fonts under other names.
const isExport = process.argv.includes('export');

module.exports = ({ config }) =>
  isExport ? { ...config, experiments: { ...config.experiments, baseUrl: '.' } } : config;
