import { defineCallable } from '../core/wiring';
import { handleDeleteTower } from './deleteTower';

export const deleteTower = defineCallable(handleDeleteTower);
