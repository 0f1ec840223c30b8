import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import type { Dependencies } from '../../infrastructure/dependencies';
import { createServices } from '../../infrastructure/services/createServices';
import { createConnectionStore, reconnectWhileOffline } from './connection.store';
import { createSessionStore } from './session.store';
import { createToastStore } from './toast.store';

/** The services and stores that live as long as the app. */
export function createAppRuntime(dependencies: Dependencies) {
  const services = createServices(dependencies);
  const connection = createConnectionStore();
  const session = createSessionStore(services, connection);

  function startRuntime(): Unsubscribe {
    const { setNetworkConnected } = connection.getState();
    const stopConnectionMonitor = services.connection.monitorConnection(setNetworkConnected);
    const stopReconnecting = reconnectWhileOffline(
      connection,
      services.connection.reconnectDatabase,
    );
    const stopSession = session.getState().startSession();
    return () => {
      stopConnectionMonitor();
      stopReconnecting();
      stopSession();
    };
  }

  return { services, connection, session, toasts: createToastStore(), startRuntime };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
