import type { ReactElement } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { summarizeRepeatingCharges } from '../../../domain/repeatingCharges/chargeText';
import { isUncovered } from '../../../domain/repeatingCharges/repeatingCharge';
import { useRepeatingCharges } from '../../hooks/repeatingCharges/useRepeatingCharges';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { ListRow } from '../ListRow';

export function RepeatingChargesLink({ kid }: { kid: Kid }): ReactElement {
  const navigation = useAppNavigation();
  const { data: charges } = useRepeatingCharges(kid);
  return (
    <ListRow
      icon="autorenew"
      tone={charges?.some(isUncovered) ? 'warning' : 'brand'}
      title="Repeating charges"
      subtitle={charges && summarizeRepeatingCharges(charges)}
      onPress={() => navigation.navigate('RepeatingCharges', { kidId: kid.id })}
    />
  );
}
