import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

type ProxyMode = 'forward' | 'reset' | 'hang';

/** A loopback TCP proxy in front of PostgreSQL, which simulates an outage. */
export async function startDatabaseProxy(databaseUrl: string) {
  const upstreamUrl = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forward';

  function trackSocket(socket: Socket): Socket {
    sockets.add(socket);
    return socket.on('error', () => socket.destroy()).on('close', () => sockets.delete(socket));
  }

  const proxy = createServer((client) => {
    trackSocket(client);
    if (mode === 'reset') client.resetAndDestroy();
    if (mode === 'forward') {
      const upstream = trackSocket(connect(Number(upstreamUrl.port || 5432), upstreamUrl.hostname));
      client.pipe(upstream).pipe(client);
    }
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    databaseUrl: proxyUrl.href,
    /** Applies to open connections too. */
    setMode(nextMode: ProxyMode) {
      mode = nextMode;
      for (const socket of sockets) {
        if (mode === 'hang') socket.unpipe();
        else socket.destroy();
      }
    },
    async close() {
      for (const socket of sockets) socket.destroy();
      await once(proxy.close(), 'close');
    },
  };
}
