import type { ReactElement } from 'react';
import { Notice } from '../Notice';

export function RejectionNotice({ reason }: { reason: string }): ReactElement {
  return <Notice tone="warning" icon="replay" title="Why it was sent back" message={reason} />;
}
