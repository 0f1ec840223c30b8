import type { Scene } from './scene';

export const moderationScenes: Scene[] = [];
