const {
  createDevServerMiddleware,
} = require('@react-native-community/cli-server-api');
const {createDevMiddleware} = require('@react-native/dev-middleware');
const Metro = require('metro');

// "react-native start" does the same, but also downloads a debugger and checks for updates.
async function startMetro(host, port) {
  const config = await Metro.loadConfig({port});
  const reloader = createDevServerMiddleware({
    host,
    port,
    watchFolders: config.watchFolders,
  });
  const inspector = createDevMiddleware({
    serverBaseUrl: `http://${host}:${port}`,
    unstable_experiments: {enableStandaloneFuseboxShell: false},
  });
  await Metro.runServer(config, {
    host,
    unstable_extraMiddleware: [reloader.middleware, inspector.middleware],
    websocketEndpoints: {
      ...reloader.websocketEndpoints,
      ...inspector.websocketEndpoints,
    },
  });
}

startMetro(process.argv[2], Number(process.argv[3]));
