import type { ReactElement } from 'react';
import { MemberPicker } from '../../components/household/MemberPicker';
import { useSharedDevice } from '../../context/SharedDeviceContext';

export function LockScreen(): ReactElement | null {
  const { registration } = useSharedDevice();
  return registration && <MemberPicker credential={registration.credential} />;
}
