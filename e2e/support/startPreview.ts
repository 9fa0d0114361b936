import path from 'node:path';

/** Builds the preview and serves it on an ephemeral port for the whole run. */
export default async function startPreview() {
  const { build, preview } = await import('vite');
  const config = {
    configFile: path.join(__dirname, '../../dev/preview/vite.config.mts'),
    logLevel: 'error' as const,
  };
  await build(config);
  const server = await preview({ ...config, preview: { host: '127.0.0.1', port: 0 } });
  process.env.PREVIEW_URL = server.resolvedUrls?.local[0];
  return () => server.close();
}
