import type { Scene } from './scene';

export const maintenanceScenes: Scene[] = [];
