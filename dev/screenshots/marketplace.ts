import type { Scene } from './scene';

export const marketplaceScenes: Scene[] = [];
