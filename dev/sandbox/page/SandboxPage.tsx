import { type ReactElement, useState } from 'react';
import type { DeliveryMode, GetResults } from '../api';
import { ClockPanel } from './ClockPanel';
import { SelectField } from './controls';
import { Panel } from './layout';
import { MembersPanel } from './MembersPanel';
import { MessagePanels } from './MessagePanels';
import { PhysicalCardsPanel } from './PhysicalCardsPanel';
import { PurchasesPanel } from './PurchasesPanel';
import { useSandboxQuery } from './SandboxContext';
import { TerminalPanel } from './TerminalPanel';
import { TransfersPanel } from './TransfersPanel';
import { WebhooksPanel } from './WebhooksPanel';

function getFamilyOptions(families: GetResults['/families']): Record<string, string> {
  return Object.fromEntries(
    families.map(({ id, name, email }) => [id, `${name} · ${email ?? 'closed'}`]),
  );
}

export function SandboxPage(): ReactElement {
  const [selectedFamilyId, setSelectedFamilyId] = useState<string | null>(null);
  const [delivery, setDelivery] = useState<DeliveryMode>('normal');
  const families = useSandboxQuery('/families');
  const family = families?.find(({ id }) => id === selectedFamilyId) ?? families?.[0];
  const detail = useSandboxQuery(family ? '/family' : null, family?.id);

  return (
    <>
      <header>
        <img src="/assets/logo.png" alt="" width={48} height={48} />
        <hgroup>
          <h1>Pennyburrow sandbox</h1>
          <p className="muted">Play the bank, the card issuer, the mailbox and the clock.</p>
        </hgroup>
        {families && family && (
          <SelectField
            label="Family"
            value={family.id}
            options={getFamilyOptions(families)}
            onChange={setSelectedFamilyId}
          />
        )}
      </header>
      <main className="columns">
        <div className="column">
          {families?.length === 0 && (
            <Panel title="No families yet">
              <a className="button primary" href="/app" target="_blank">
                Open the app to sign up
              </a>
            </Panel>
          )}
          {detail && <MembersPanel detail={detail} delivery={delivery} isDemo={family?.isDemo} />}
          <ClockPanel timeZone={detail?.family.timeZone} />
          {detail && <TransfersPanel detail={detail} delivery={delivery} />}
          {detail && <PhysicalCardsPanel detail={detail} delivery={delivery} />}
        </div>
        {detail && (
          <div className="column">
            <TerminalPanel detail={detail} delivery={delivery} />
            <PurchasesPanel detail={detail} delivery={delivery} />
          </div>
        )}
        <div className="column">
          <MessagePanels />
          {detail && (
            <WebhooksPanel detail={detail} delivery={delivery} onDeliveryChange={setDelivery} />
          )}
        </div>
      </main>
    </>
  );
}
