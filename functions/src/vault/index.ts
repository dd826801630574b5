import type { Feature } from '../core/feature';
import { assignToGoal, deleteGoal, saveGoal } from './goalCommands';
import { moveVault } from './vaultMoves';

export const vaultFeature: Feature = {
  commands: [moveVault, saveGoal, assignToGoal, deleteGoal],
};
