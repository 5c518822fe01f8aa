// Jest cannot load the server's ES modules, so a check forks this script. It sends the API's URL to
// its parent and stops when the parent disconnects.
import { once } from 'node:events';
import { runWithCamdenApi } from './camdenApi.mjs';

const disconnection = once(process, 'disconnect');

await runWithCamdenApi(async (apiUrl) => {
  if (process.connected) {
    process.send(apiUrl);
  }
  await disconnection;
});
