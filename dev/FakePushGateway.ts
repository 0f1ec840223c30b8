import type {
  PermissionState,
  Push,
  PushDelivery,
  PushGateway,
  PushSender,
} from '../src/domain/interfaces/PushGateway';
import type { Unsubscribe } from '../src/domain/interfaces/Unsubscribe';
import { createId } from '../src/domain/ids';

type PushListener = (push: Push) => void;

/** Both sides of push delivery: it records what the server sends, and lets a test emit a push. */
export class FakePushGateway implements PushGateway, PushSender {
  readonly deliveries: PushDelivery[] = [];
  readonly receiveListeners = new Set<PushListener>();
  readonly openListeners = new Set<PushListener>();
  private token = createId();

  constructor(public permission: PermissionState = 'granted') {}

  async send(deliveries: PushDelivery[]): Promise<void> {
    const sentIds = new Set(this.deliveries.map(delivery => delivery.push.id));
    this.deliveries.push(...deliveries.filter(delivery => !sentIds.has(delivery.push.id)));
  }

  getPushes(userId: string): Push[] {
    return this.deliveries.filter(delivery => delivery.userId === userId).map(({ push }) => push);
  }

  emitPush(push: Push): void {
    this.receiveListeners.forEach(listener => listener(push));
  }

  emitOpen(push: Push): void {
    this.openListeners.forEach(listener => listener(push));
  }

  async register(): Promise<string> {
    return this.token;
  }

  async unregister(): Promise<void> {
    this.token = createId();
  }

  onReceive(listener: PushListener): Unsubscribe {
    this.receiveListeners.add(listener);
    return () => this.receiveListeners.delete(listener);
  }

  onOpen(listener: PushListener): Unsubscribe {
    this.openListeners.add(listener);
    return () => this.openListeners.delete(listener);
  }

  async permissionState(): Promise<PermissionState> {
    return this.permission;
  }

  requestPermission(): Promise<PermissionState> {
    return this.permissionState();
  }
}
