import type { ReactElement } from 'react';
import { BLOCK_LABELS } from '../../../domain/cards/limitLabels';
import type { Limits, OptionalBlock } from '../../../domain/cards/limits';
import { useCommandAction } from '../../hooks/useCommandAction';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ToggleRow } from '../ToggleRow';
import { CATEGORY_ICONS } from './categoryIcons';

const OPTIONAL_BLOCKS: readonly { block: OptionalBlock; icon: IconName }[] = [
  { block: 'atm', icon: CATEGORY_ICONS.atm },
  { block: 'online', icon: 'language' },
  { block: 'gaming', icon: CATEGORY_ICONS.gaming },
  { block: 'fast_food', icon: CATEGORY_ICONS.fast_food },
];

interface BlockToggleProps {
  limits: Limits;
  block: OptionalBlock;
  icon: IconName;
}

function BlockToggle({ limits, block, icon }: BlockToggleProps): ReactElement {
  const { run, isPending } = useCommandAction('setCategoryBlock');
  const isBlocked = limits.blockedCategories.includes(block);
  return (
    <ToggleRow
      icon={icon}
      title={BLOCK_LABELS[block]}
      subtitle={isBlocked ? 'Blocked' : 'Allowed'}
      value={!isBlocked}
      isPending={isPending}
      onChange={(isAllowed) => run({ kidId: limits.kidId, block, blocked: !isAllowed })}
    />
  );
}

export function BlocksSection({ limits }: { limits: Limits }): ReactElement {
  return (
    <Section title="Where the card works">
      <Panel>
        {OPTIONAL_BLOCKS.map(({ block, icon }) => (
          <BlockToggle key={block} limits={limits} block={block} icon={icon} />
        ))}
        <ListRow
          icon="block"
          tone="danger"
          title="Gambling and adult"
          subtitle="Always blocked"
          trailing={<Icon name="lock" tone="muted" />}
        />
      </Panel>
    </Section>
  );
}
