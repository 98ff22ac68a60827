import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type NetConnectOpts,
  type Socket,
} from 'node:net';
import pg from 'pg';

/** Forwards each connection on a loopback port to `getTarget()`, and can simulate network faults. */
export async function startTcpProxy(getTarget: () => NetConnectOpts) {
  const sockets = new Set<Socket>();
  const silencedSockets = new WeakSet<Socket>();
  let isRefusing = false;

  function forwardData(source: Socket, destination: Socket) {
    sockets.add(source);
    source.setNoDelay().pipe(destination);
    source.on('error', () => {
      if (!silencedSockets.has(source)) destination.destroy();
    });
    source.on('close', () => sockets.delete(source));
  }

  function destroySockets() {
    for (const socket of sockets) socket.destroy();
  }

  const server = createServer((client) => {
    if (isRefusing) return client.destroy();
    const target = connect(getTarget());
    forwardData(client, target);
    forwardData(target, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    port: (server.address() as AddressInfo).port,

    /** Discards all further data on the open connections, and tells neither end. New ones work. */
    silenceConnections() {
      for (const socket of sockets) silencedSockets.add(socket.unpipe().resume());
    },

    /** Closes the open connections, and each new one until `restoreConnections`. */
    cutConnections() {
      isRefusing = true;
      destroySockets();
    },

    restoreConnections() {
      isRefusing = false;
    },

    async stop() {
      destroySockets();
      await once(server.close(), 'close');
    },
  };
}

/** Returns a proxy to the server at `databaseUrl`, with the URL that connects through it. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxy = await startTcpProxy(() => target);
  const proxiedUrl = new URL(databaseUrl);
  proxiedUrl.searchParams.set('host', '127.0.0.1');
  proxiedUrl.searchParams.set('port', String(proxy.port));
  return { ...proxy, databaseUrl: proxiedUrl.href };
}
