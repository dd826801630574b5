import { Fragment, type ReactElement, type ReactNode } from 'react';
import { Panel } from '../Panel';
import { Section } from '../Section';

interface ChoreSectionProps<Item> {
  title: string;
  items: readonly Item[];
  renderRow: (item: Item) => ReactNode;
  footer?: ReactNode;
}

/** A titled panel of rows. Renders nothing when `items` is empty. */
export function ChoreSection<Item extends { id: string }>({
  title,
  items,
  renderRow,
  footer,
}: ChoreSectionProps<Item>): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <Panel>
        {items.map((item) => (
          <Fragment key={item.id}>{renderRow(item)}</Fragment>
        ))}
      </Panel>
      {footer}
    </Section>
  );
}
