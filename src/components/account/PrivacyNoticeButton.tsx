import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { Button } from '../Button';

export function PrivacyNoticeButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      label="Privacy notice"
      variant="plain"
      size="compact"
      onPress={() => navigation.navigate('PrivacyNotice')}
    />
  );
}
