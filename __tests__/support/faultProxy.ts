import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { getPorts } from '../../dev/environment';

const HOST = '127.0.0.1';
const SERVICE_NAMES = ['auth', 'firestore', 'functions'];

const runningProxies = new Set();
afterEach(() => [...runningProxies].forEach(proxy => proxy.close()));

/** A loopback TCP proxy in front of the emulators. Pass its `ports` to `launchApp`. */
export async function startFaultProxy() {
  const sockets = new Set();
  const heldResponses = [];
  let mode = 'open';
  let lossMarker = null;

  function destroyConnections() {
    sockets.forEach(socket => socket.destroy());
    heldResponses.length = 0;
  }

  function relayConnection(client, targetPort) {
    if (mode === 'cut') {
      client.destroy();
      return;
    }
    const upstream = connect(targetPort, HOST);
    for (const socket of [client, upstream]) {
      sockets.add(socket);
      socket.setNoDelay();
      socket.on('error', () => {});
      socket.on('close', () => {
        sockets.delete(socket);
        client.destroy();
        upstream.destroy();
      });
    }
    client.on('data', chunk => {
      if (lossMarker && chunk.includes(lossMarker)) {
        lossMarker = null;
        mode = 'delayed';
      }
      upstream.write(chunk);
    });
    upstream.on('data', chunk =>
      mode === 'delayed' ? heldResponses.push(() => client.write(chunk)) : client.write(chunk),
    );
  }

  const servers = SERVICE_NAMES.map(name =>
    createServer(client => relayConnection(client, getPorts()[name])).listen(0, HOST),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));

  const proxy = {
    ports: Object.fromEntries(
      SERVICE_NAMES.map((name, index) => [name, servers[index].address().port]),
    ),
    /** Drops every connection, and refuses new ones. */
    cutConnection() {
      mode = 'cut';
      destroyConnections();
    },
    /** Forwards requests, but holds every response until `restoreConnection`. */
    delayResponses() {
      mode = 'delayed';
    },
    /** Starts to delay responses at the first request that contains `text`. */
    delayResponsesAfter(text) {
      lossMarker = text;
    },
    restoreConnection() {
      mode = 'open';
      heldResponses.splice(0).forEach(sendResponse => sendResponse());
    },
    close() {
      runningProxies.delete(proxy);
      proxy.cutConnection();
      servers.forEach(server => server.close());
    },
  };
  runningProxies.add(proxy);
  return proxy;
}
