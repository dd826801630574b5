import type { ReactElement } from 'react';
import { AutoTopUpActions } from '../../components/bank/AutoTopUpActions';
import { AutoTopUpDetails } from '../../components/bank/AutoTopUpDetails';
import { TopUpPausedNotice } from '../../components/bank/TopUpPausedNotice';
import { Placeholder } from '../../components/Placeholder';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { useFamily } from '../../hooks/useFamily';

export function AutoTopUpScreen(): ReactElement {
  const query = useFamily();
  return (
    <Screen title="Automatic top-up">
      <QueryView query={query}>
        {(family) => (
          <>
            <TopUpPausedNotice />
            {family.autoTopUp ? (
              <AutoTopUpDetails family={family} autoTopUp={family.autoTopUp} />
            ) : (
              <Placeholder
                icon="autorenew"
                title="Keep paydays on time"
                message="We load from your bank before the family balance runs short. You set a monthly cap, and we tell you about every top-up."
              />
            )}
            <AutoTopUpActions autoTopUp={family.autoTopUp} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
