import type { Unsubscribe } from './Unsubscribe';

export type PermissionState = 'granted' | 'denied' | 'undetermined';

export interface Push {
  id: string;
  title: string;
  text: string;
  /** A `NotificationTargetType`, or a type that a newer server introduced. */
  targetType: string;
  targetId: string;
  isUrgent: boolean;
  /** Pushes with the same key replace each other in the system tray. */
  collapseKey: string;
}

/** The receiving side of push delivery, on the phone. */
export interface PushGateway {
  /** Returns this device's token, which is stable until `unregister`. */
  register(): Promise<string>;
  /** Invalidates the token and removes delivered notifications from the system tray. */
  unregister(): Promise<void>;
  /** Reports pushes that arrive in the foreground. The gateway displays the others itself. */
  onReceive(listener: (push: Push) => void): Unsubscribe;
  /** Reports taps on system notifications, including the tap that launched the app. */
  onOpen(listener: (push: Push) => void): Unsubscribe;
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<PermissionState>;
}

export interface PushDelivery {
  complexId: string;
  userId: string;
  actorId: string | null;
  tokens: string[];
  push: Push;
}

/** The sending side, on the server. A repeated `push.id` must not be delivered again. */
export interface PushSender {
  send(deliveries: PushDelivery[]): Promise<void>;
}
