import type { ComponentProps, ReactElement } from 'react';
import type { Chore } from '../../../domain/chores/chore';
import { getDisplayStatus } from '../../../domain/chores/displayStatus';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useClock';
import { ListRow } from '../ListRow';
import { inferChoreIcon } from './choreIcons';
import { CHORE_STATUS_STYLES } from './statusStyles';

interface ChoreRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'subtitle' | 'value' | 'valueTone' | 'trailing' | 'footer'
> {
  chore: Chore;
}

/** The base of every chore row: an icon tinted by status, the title, and a link to the detail screen. */
export function ChoreRow({ chore, ...rowProps }: ChoreRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { tone } = CHORE_STATUS_STYLES[getDisplayStatus(chore, useToday())];
  return (
    <ListRow
      icon={inferChoreIcon(chore.title)}
      tone={tone}
      title={chore.title}
      onPress={() => navigation.navigate('ChoreDetail', { choreId: chore.id })}
      {...rowProps}
    />
  );
}
