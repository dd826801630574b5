import type { Kid } from '../../domain/family/kid';

export interface KidSheetProps {
  kid: Kid;
  onClose: () => void;
}
