import type { Feature } from '../core/feature';
import { signOut, signOutEverywhere, unlinkDevice } from './devices';
import { renewPairingCode } from './pairingCodes';
import { changePin, requestPinReset, resetPin } from './pinCommands';

export const authFeature: Feature = {
  commands: [
    changePin,
    requestPinReset,
    resetPin,
    renewPairingCode,
    unlinkDevice,
    signOut,
    signOutEverywhere,
  ],
};
