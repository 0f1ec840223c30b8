import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { getPorts } from '../../dev/environment';
import { firestore } from './server';
import { waitForTriggers } from './waitForTriggers';

const HOST = '127.0.0.1';
const SERVICE_NAMES = ['auth', 'firestore', 'functions'];

const proxyCleanups = [];
afterEach(() => Promise.all(proxyCleanups.splice(0).map(closeProxy => closeProxy())));

/** Keeps `socket` in `sockets` until it closes. */
function trackSocket(sockets, socket) {
  sockets.add(socket);
  socket.on('close', () => sockets.delete(socket));
  // A reset is expected here, and is followed by `close`.
  socket.on('error', () => {});
  socket.setNoDelay();
}

/** Resolves once the emulator has closed its side too. */
function endSocket(socket) {
  return new Promise(resolve => socket.on('close', resolve).end());
}

/**
 * A loopback TCP proxy in front of the emulators. Pass its `ports` to `launchApp`.
 *
 * As in a real outage, the server does not learn that a client is gone. Its side of each connection
 * closes after the test, because the Firestore emulator can fail a commit that runs at that moment.
 */
export async function startFaultProxy() {
  const clientSockets = new Set();
  const serverSockets = new Set();
  const heldResponses = [];
  let mode = 'open';
  let delayMarker = null;

  function relayConnection(clientSocket, serverPort) {
    if (mode === 'cut') {
      clientSocket.destroy();
      return;
    }
    const serverSocket = connect(serverPort, HOST);
    trackSocket(clientSockets, clientSocket);
    trackSocket(serverSockets, serverSocket);
    serverSocket.on('close', () => clientSocket.destroy());
    clientSocket.on('data', chunk => {
      if (delayMarker && chunk.includes(delayMarker)) {
        delayMarker = null;
        mode = 'delayed';
      }
      serverSocket.write(chunk);
    });
    serverSocket.on('data', chunk => {
      const sendResponse = () => clientSocket.writable && clientSocket.write(chunk);
      if (mode === 'delayed') {
        heldResponses.push(sendResponse);
      } else {
        sendResponse();
      }
    });
  }

  function cutConnection() {
    mode = 'cut';
    clientSockets.forEach(socket => socket.destroy());
  }

  const servers = SERVICE_NAMES.map(name =>
    createServer(socket => relayConnection(socket, getPorts()[name])).listen(0, HOST),
  );
  await Promise.all(servers.map(server => once(server, 'listening')));

  proxyCleanups.push(async () => {
    cutConnection();
    await Promise.all(servers.map(server => once(server.close(), 'close')));
    await waitForTriggers();
    await Promise.all([...serverSockets].map(endSocket));
    // The emulator drops the listeners on another thread. A read lets it finish, and cannot fail.
    await firestore.doc('missing/document').get();
  });

  return {
    ports: Object.fromEntries(
      SERVICE_NAMES.map((name, index) => [name, servers[index].address().port]),
    ),
    /** Drops every connection, and refuses new ones. */
    cutConnection,
    /** Forwards requests, but holds every response until `restoreConnection`. */
    delayResponses() {
      mode = 'delayed';
    },
    /** Starts to delay responses at the first request that contains `text`. */
    delayResponsesAfter(text) {
      delayMarker = text;
    },
    restoreConnection() {
      mode = 'open';
      heldResponses.splice(0).forEach(sendResponse => sendResponse());
    },
  };
}
