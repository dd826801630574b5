import type { Feature } from '../core/feature';
import { cancelRequest, requestMoney, requestPass } from './kidCommands';
import { approveRequest, denyRequest } from './parentCommands';

export const requestsFeature: Feature = {
  commands: [requestMoney, requestPass, cancelRequest, approveRequest, denyRequest],
};
