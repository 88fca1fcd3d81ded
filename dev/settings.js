const apiPort = Number(process.env.API_PORT ?? 8000);

module.exports = {
  apiPort,
  apiHost: process.env.API_HOST ?? '127.0.0.1',
  apiUrl: process.env.API_URL ?? `http://localhost:${apiPort}`,
  metroPort: Number(process.env.RCT_METRO_PORT ?? 8081),
  previewPort: Number(process.env.PREVIEW_PORT ?? 8090),
  previewBundleUrl: '/dev/index.bundle?platform=web&dev=true',
};
