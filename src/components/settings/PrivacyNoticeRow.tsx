import type { ReactElement } from 'react';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';

export function PrivacyNoticeRow(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <ListRow
      icon="privacy-tip"
      title="Privacy notice"
      subtitle="What we keep, and why"
      onPress={() => navigation.navigate('PrivacyNotice')}
    />
  );
}
