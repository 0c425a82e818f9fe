// On a phone, Metro would take these packages' builds for Node, which import its built-in modules.
const PACKAGES = ['jschardet'];

exports.withBrowserBuilds = (config) => {
  const resolveRest = config.resolver.resolveRequest;
  config.resolver.resolveRequest = (context, name, platform) => {
    const asked = PACKAGES.includes(name) ? { ...context, unstable_conditionNames: ['browser'] } : context;
    return (resolveRest ?? context.resolveRequest)(asked, name, platform);
  };
  return config;
};
