import type { Scene } from './scene';

export const lostFoundScenes: Scene[] = [];
