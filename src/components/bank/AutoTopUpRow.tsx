import type { ReactElement } from 'react';
import { describeTopUpStatus } from '../../../domain/bank/autoTopUpText';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFamily } from '../../hooks/useFamily';
import { ListRow } from '../ListRow';

export function AutoTopUpRow(): ReactElement {
  const navigation = useAppNavigation();
  const autoTopUp = useFamily().data?.autoTopUp ?? null;
  return (
    <ListRow
      icon="autorenew"
      tone={autoTopUp?.pauseReason ? 'warning' : 'brand'}
      title="Automatic top-up"
      subtitle={describeTopUpStatus(autoTopUp)}
      onPress={() => navigation.navigate('AutoTopUp')}
    />
  );
}
