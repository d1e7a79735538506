import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';

/** `refusing` resets every connection, and `unresponsive` accepts bytes without forwarding them. */
type ProxyMode = 'forwarding' | 'refusing' | 'unresponsive';

const LOOPBACK_HOSTS = ['127.0.0.1', 'localhost'];

/** Starts a TCP proxy for a loopback service. `url` is `targetUrl` with the proxy's address. */
export async function startFaultProxy(targetUrl: string, defaultPort?: number) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort), noDelay: true };
  if (!LOOPBACK_HOSTS.includes(target.host)) {
    throw new Error(`Fault runs use only loopback services, and ${target.host} is not one`);
  }
  const sockets = new Set<Socket>();
  let mode: ProxyMode = 'forwarding';

  function forwardBytes(source: Socket, destination: Socket) {
    sockets.add(source);
    source.on('data', chunk => mode === 'forwarding' && destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => {
      sockets.delete(source);
      destination.end();
    });
  }

  const server = createServer({ noDelay: true }, client => {
    if (mode === 'refusing') {
      client.resetAndDestroy();
      return;
    }
    const upstream = connect(target);
    forwardBytes(client, upstream);
    forwardBytes(upstream, client);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  const dropConnections = () => sockets.forEach(socket => socket.destroy());

  return {
    url: url.href,
    dropConnections,
    setMode(nextMode: ProxyMode) {
      // A connection that has lost bytes cannot be resumed.
      if (mode === 'unresponsive' || nextMode === 'refusing') {
        dropConnections();
      }
      mode = nextMode;
    },
    async stop() {
      dropConnections();
      await once(server.close(), 'close');
    },
  };
}
