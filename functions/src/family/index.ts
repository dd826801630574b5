import type { Feature } from '../core/feature';
import { submitIdentity } from './identity';
import { addKid, updateKid } from './kidCommands';
import { reclaimFromKid, sendToKid } from './kidTransfers';
import { updateProfile } from './settingsCommands';

export const familyFeature: Feature = {
  commands: [submitIdentity, updateProfile, addKid, updateKid, sendToKid, reclaimFromKid],
};
