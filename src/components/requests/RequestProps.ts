import type { Kid } from '../../../domain/family/kid';
import type { KidRequest } from '../../../domain/requests/request';

export interface RequestProps {
  request: KidRequest;
  kid: Kid;
}
