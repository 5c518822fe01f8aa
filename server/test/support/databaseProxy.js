import { once } from 'node:events';
import net from 'node:net';

const DEFAULT_POSTGRES_PORT = 5432;

/** Starts a TCP proxy in front of a database until the test ends. Returns its `url` and the faults it can inject. */
export async function startDatabaseProxy(testContext, databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let shouldDropCommitReply = false;

  function pipeSocket(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
  }

  const server = net.createServer((clientSocket) => {
    const databaseSocket = net.connect(target.port || DEFAULT_POSTGRES_PORT, target.hostname);
    pipeSocket(clientSocket, databaseSocket);
    pipeSocket(databaseSocket, clientSocket);
    clientSocket.on('data', (chunk) => {
      if (shouldDropCommitReply && chunk.includes('COMMIT')) {
        shouldDropCommitReply = false;
        databaseSocket.unpipe(clientSocket);
        databaseSocket.once('data', closeConnections).resume();
      }
    });
  });

  function closeConnections() {
    sockets.forEach((socket) => socket.destroy());
  }

  async function stop() {
    closeConnections();
    await once(server.close(), 'close');
  }

  await once(server.listen(0, '127.0.0.1'), 'listening');
  testContext.after(stop);
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${server.address().port}`;

  return {
    url: url.href,
    stop,
    restart: () => once(server.listen(url.port, url.hostname), 'listening'),
    /** Leaves the current connections open but forwards nothing more on them. */
    stallConnections: () => sockets.forEach((socket) => socket.unpipe()),
    /** Lets the next COMMIT succeed and closes the connections instead of forwarding its reply. */
    dropNextCommitReply: () => {
      shouldDropCommitReply = true;
    },
  };
}
