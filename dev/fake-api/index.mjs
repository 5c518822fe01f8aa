import { runScript } from '../../scripts/runScript.mjs';
import { getApiConfig } from '../../server/src/config.js';
import { startHttpServer } from '../../server/src/httpServer.js';
import { createFakeApi } from './app.mjs';
import { createSegments } from './segments.mjs';

await runScript(async () => {
  const server = await startHttpServer(createFakeApi(createSegments()), getApiConfig());
  console.log(`The fake API is listening on port ${server.address().port}.`);
});
