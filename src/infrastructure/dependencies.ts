import type { FirebaseClient } from '../data/firebaseClient';
import type { Device } from '../domain/interfaces/Device';
import type { MediaStore } from '../domain/interfaces/MediaStore';
import type { PushGateway } from '../domain/interfaces/PushGateway';
import type { Membership } from '../domain/membership';
import { createFirestorePushGateway } from './adapters/firestorePushGateway';
import { createFunctionsMediaStore } from './adapters/functionsMediaStore';

/** What an entry point passes to the app. */
export interface Dependencies {
  complexId: string;
  client: FirebaseClient;
  device: Device;
  pushGateway: PushGateway;
  mediaStore: MediaStore;
}

/** The membership fields that determine what a member may read. */
export type Member = Pick<Membership, 'userId' | 'towerId' | 'role' | 'approvedAt'>;

export interface MemberDependencies extends Dependencies {
  member: Member;
}

/** Adds the release push and media adapters. */
export function createDependencies(
  complexId: string,
  client: FirebaseClient,
  device: Device,
): Dependencies {
  return {
    complexId,
    client,
    device,
    pushGateway: createFirestorePushGateway(client, device),
    mediaStore: createFunctionsMediaStore(client, device.photoPicker),
  };
}
