import type { Scene } from './scene';

export const communityScenes: Scene[] = [];
