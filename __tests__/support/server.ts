import { connectToEmulators } from '../../dev/emulatorServer';
import { FakePushGateway } from '../../dev/FakePushGateway';

/** Admin access to this Jest project's emulated Firebase project. */
export const server = connectToEmulators(globalThis.TEST_PROJECT_ID);
export const { firestore } = server;

afterAll(() => firestore.terminate());

/** The first argument for a handler under test. `context.pushSender` records the pushes. */
export function createHandlerContext() {
  return { ...server, pushSender: new FakePushGateway() };
}
