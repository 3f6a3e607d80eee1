import {startTestServer} from '../../dev/scripts/testServer';
import {exportPreview, servePreview} from './previewExport';

/** Starts the real server and the preview, and returns the function that stops them. */
export default async function startServers() {
  const [server] = await Promise.all([startTestServer('e2e'), exportPreview()]);
  const preview = await servePreview();
  process.env.E2E_API_URL = server.apiUrl;
  process.env.E2E_PREVIEW_URL = preview.url;
  return async () => {
    preview.stop();
    await server.stop();
  };
}
