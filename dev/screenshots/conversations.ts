import type { Scene } from './scene';

export const conversationScenes: Scene[] = [];
