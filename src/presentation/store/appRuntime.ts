import type { Unsubscribe } from '../../domain/interfaces/Unsubscribe';
import type { Dependencies } from '../../infrastructure/dependencies';
import { createServices } from '../../infrastructure/services/createServices';
import { createConnectionStore } from './connection.store';
import { createSessionStore } from './session.store';
import { createToastStore } from './toast.store';

/** The services and stores that live as long as the app. */
export function createAppRuntime(dependencies: Dependencies) {
  const services = createServices(dependencies);
  const connection = createConnectionStore();
  const session = createSessionStore(services, connection);

  function startRuntime(): Unsubscribe {
    let wasConnected = true;
    const stopNetworkMonitor = services.connection.onNetworkChange(isConnected => {
      connection.getState().setNetworkConnected(isConnected);
      if (isConnected && !wasConnected) {
        services.connection.reconnectDatabase();
      }
      wasConnected = isConnected;
    });
    const stopSession = session.getState().startSession();
    return () => {
      stopNetworkMonitor();
      stopSession();
    };
  }

  return { services, connection, session, toasts: createToastStore(), startRuntime };
}

export type AppRuntime = ReturnType<typeof createAppRuntime>;
