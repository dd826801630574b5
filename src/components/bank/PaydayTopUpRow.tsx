import type { ReactElement } from 'react';
import { ListRow } from '../ListRow';

export function PaydayTopUpRow(): ReactElement {
  return (
    <ListRow
      icon="event-available"
      title="Before a payday"
      subtitle="Loads what is missing, in time"
    />
  );
}
