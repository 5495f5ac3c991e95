const { once } = require('node:events');
const net = require('node:net');
const { pipeline } = require('node:stream');

/** A loopback TCP proxy to PostgreSQL, so that a test can cause an outage without stopping PostgreSQL. */
async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  const server = net.createServer((socket) => {
    sockets.add(socket);
    pipeline(socket, net.connect(target.port || 5432, target.hostname), socket, () => sockets.delete(socket));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address();
  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${port}`;

  return {
    databaseUrl: proxyUrl.href,
    /** Closes every connection and refuses new ones. */
    async stop() {
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
    restart: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    /** Keeps the open connections but forwards nothing more on them. */
    freeze: () => sockets.forEach((socket) => socket.unpipe()),
  };
}

module.exports = { startDatabaseProxy };
