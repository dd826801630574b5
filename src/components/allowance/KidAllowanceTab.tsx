import { type ReactElement, useState } from 'react';
import type { Kid } from '../../../domain/family/kid';
import { useAllowance } from '../../hooks/allowance/useAllowance';
import { Button } from '../Button';
import { AllowanceConditionSection } from '../choreSettings/AllowanceConditionSection';
import { Placeholder } from '../Placeholder';
import { QueryFallback } from '../QueryView';
import { AllowanceSheet } from './AllowanceSheet';
import { AllowanceSummary } from './AllowanceSummary';
import { PaydayHistorySection } from './PaydayHistorySection';

export function KidAllowanceTab({ kid }: { kid: Kid }): ReactElement {
  const [isEditing, setIsEditing] = useState(false);
  const query = useAllowance(kid.id);
  const allowance = query.data;
  if (allowance === undefined) return <QueryFallback query={query} />;

  return (
    <>
      {allowance ? (
        <>
          <AllowanceSummary allowance={allowance} onEdit={() => setIsEditing(true)} />
          <AllowanceConditionSection kid={kid} title="Chores" />
        </>
      ) : (
        <Placeholder
          icon="event-repeat"
          title="No allowance yet"
          message={`Pick an amount and a day, and ${kid.firstName} is paid automatically.`}
        >
          <Button label="Set up allowance" requiresConnection onPress={() => setIsEditing(true)} />
        </Placeholder>
      )}
      <PaydayHistorySection kid={kid} />
      {isEditing && (
        <AllowanceSheet kid={kid} allowance={allowance} onClose={() => setIsEditing(false)} />
      )}
    </>
  );
}
