import { type ReactElement, useState } from 'react';
import { BLOCK_LABELS } from '../../../domain/cards/limitLabels';
import type { Block, Limits } from '../../../domain/cards/limits';
import { useCommandAction } from '../../hooks/useCommandAction';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { Panel } from '../Panel';
import { Section } from '../Section';
import { ToggleRow } from '../ToggleRow';
import { CATEGORY_ICONS } from './categoryIcons';

const OPTIONAL_BLOCKS: readonly { block: Block; icon: IconName }[] = [
  { block: 'atm', icon: CATEGORY_ICONS.atm },
  { block: 'online', icon: 'language' },
  { block: 'gaming', icon: CATEGORY_ICONS.gaming },
  { block: 'fast_food', icon: CATEGORY_ICONS.fast_food },
];

export function BlocksSection({ limits }: { limits: Limits }): ReactElement {
  const setLimits = useCommandAction('setLimits');
  const [pendingBlock, setPendingBlock] = useState<Block | null>(null);

  async function saveBlock(block: Block, isAllowed: boolean): Promise<void> {
    // `setLimits` replaces the whole document, so a concurrent call would revert the pending one.
    if (pendingBlock) return;
    const otherBlocks = limits.blockedCategories.filter((otherBlock) => otherBlock !== block);
    const blockedCategories = isAllowed ? otherBlocks : [...otherBlocks, block];

    setPendingBlock(block);
    await setLimits.run({
      ...limits,
      blockedCategories,
      atmAllowed: !blockedCategories.includes('atm'),
    });
    setPendingBlock(null);
  }

  return (
    <Section title="Where the card works">
      <Panel>
        {OPTIONAL_BLOCKS.map(({ block, icon }) => {
          const isBlocked = limits.blockedCategories.includes(block);
          return (
            <ToggleRow
              key={block}
              icon={icon}
              title={BLOCK_LABELS[block]}
              subtitle={isBlocked ? 'Blocked' : 'Allowed'}
              value={!isBlocked}
              isPending={pendingBlock === block}
              onChange={(isAllowed) => saveBlock(block, isAllowed)}
            />
          );
        })}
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
