import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { getPorts } from '../../dev/environment';

const HOST = '127.0.0.1';
const SERVICE_NAMES = ['auth', 'firestore', 'functions'];

const runningProxies = new Set();
afterEach(() => [...runningProxies].forEach(proxy => proxy.close()));

/** A loopback TCP proxy in front of the emulators. Pass its `ports` to `launchApp`. */
export async function startFaultProxy() {
  const clients = new Set();
  const heldResponses = [];
  let mode = 'open';
  let lossMarker = null;

  function destroyConnections() {
    clients.forEach(client => client.destroy());
    heldResponses.length = 0;
  }

  function relayConnection(client, targetPort) {
    if (mode === 'cut') {
      client.destroy();
      return;
    }
    // As in a real outage, the server never learns that the client is gone. The Firestore emulator
    // fails any commit, of any test, that runs while a listener's connection is dropping.
    const upstream = connect(targetPort, HOST).unref();
    clients.add(client);
    client.on('close', () => clients.delete(client));
    upstream.on('close', () => client.destroy());
    for (const socket of [client, upstream]) {
      socket.setNoDelay();
      socket.on('error', () => {});
    }
    client.on('data', chunk => {
      if (lossMarker && chunk.includes(lossMarker)) {
        lossMarker = null;
        mode = 'delayed';
      }
      upstream.write(chunk);
    });
    upstream.on('data', chunk => {
      const sendResponse = () => client.destroyed || client.write(chunk);
      return mode === 'delayed' ? heldResponses.push(sendResponse) : sendResponse();
    });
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
