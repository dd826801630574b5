import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

const PADDING_CLASSES = { rows: 'px-3.5 py-1.5', content: 'gap-3 p-4' };

interface PanelProps {
  /** `rows` suits children with their own vertical padding, such as `ListRow`. */
  padding?: keyof typeof PADDING_CLASSES;
  className?: string;
  children: ReactNode;
}

export function Panel({ padding = 'rows', className = '', children }: PanelProps): ReactElement {
  return (
    <View
      className={`rounded-3xl border border-border bg-surface ${PADDING_CLASSES[padding]} ${className}`}
    >
      {children}
    </View>
  );
}
