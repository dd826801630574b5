import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';

interface ChecklistStepProps {
  title: string;
  explanation: string;
  isComplete: boolean;
  /** Replaces `title`, `explanation` and `children` once the step is complete. */
  completedTitle: string;
  /** A row for each outstanding item, with its fix. */
  children: ReactNode;
}

export function ChecklistStep({
  title,
  explanation,
  isComplete,
  completedTitle,
  children,
}: ChecklistStepProps): ReactElement {
  if (isComplete) {
    return (
      <Panel>
        <ListRow
          leading={<Icon name="check-circle" tone="success" size={26} label="Done" />}
          title={completedTitle}
        />
      </Panel>
    );
  }
  return (
    <Panel>
      <ListRow
        leading={<Icon name="radio-button-unchecked" tone="muted" size={26} label="To do" />}
        title={title}
        subtitle={explanation}
      />
      <View className="mt-1 border-t border-border pt-1">{children}</View>
    </Panel>
  );
}
