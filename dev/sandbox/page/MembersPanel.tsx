import type { ReactElement } from 'react';
import { formatCents } from '../../../domain/money/cents';
import { DEMO_LOGIN } from '../../demo/demoLogin';
import type { IdentityResult } from '../api';
import { ActionButton } from './controls';
import { List, Panel, Row } from './layout';
import { describeDelivery, type FamilyPanelProps } from './panelSupport';
import { client } from './SandboxContext';

const IDENTITY_TONES = { verified: 'success', pending: 'warning', rejected: 'danger' } as const;

function SignInLink({
  name,
  ...query
}: Record<'name' | 'familyId' | 'memberId', string>): ReactElement {
  return (
    <a
      className="button primary"
      href={`/app/sign-in?${new URLSearchParams(query)}`}
      target="_blank"
      aria-label={`Open app as ${name}`}
    >
      Open app
    </a>
  );
}

export function MembersPanel({
  detail: { family, parents, kids },
  delivery,
  isDemo,
}: FamilyPanelProps & { isDemo?: boolean }): ReactElement {
  const familyId = family.id;
  const setIdentityResult = (result: IdentityResult): Promise<string> =>
    client.post('/identity', { familyId, result, delivery }).then(describeDelivery);

  return (
    <Panel title="Members">
      <p className="muted">
        Each member opens in its own tab. You can also{' '}
        <a href="/app" target="_blank">
          sign up a new family
        </a>
        .
        {isDemo &&
          ` The parent PIN is ${DEMO_LOGIN.parentPin}; each kid's is ${DEMO_LOGIN.kidPin}.`}
      </p>
      <List emptyText="This family is closed.">
        {parents.map(({ id, legalName, email, kycStatus }) => (
          <Row
            key={id}
            title={legalName ?? email}
            detail={`Family ${formatCents(family.familyBalanceCents)}`}
            badge={
              kycStatus ? { label: kycStatus, tone: IDENTITY_TONES[kycStatus] } : { label: 'New' }
            }
          >
            <SignInLink name={legalName ?? email} familyId={familyId} memberId={id} />
          </Row>
        ))}
        {kids.map(({ id, firstName, spendCents, vaultCents, cardLocked }) => (
          <Row
            key={id}
            title={firstName}
            detail={`Spend ${formatCents(spendCents)} · Vault ${formatCents(vaultCents)}`}
            badge={cardLocked ? { label: 'Locked', tone: 'warning' } : undefined}
          >
            <SignInLink name={firstName} familyId={familyId} memberId={id} />
          </Row>
        ))}
      </List>
      <div className="controls">
        <ActionButton label="Verify identity" action={() => setIdentityResult('verified')} />
        <ActionButton label="Reject" action={() => setIdentityResult('rejected')} />
        {parents.some(({ kycStatus }) => kycStatus === null || kycStatus === 'pending') && (
          <ActionButton label="Keep pending" action={() => setIdentityResult('pending')} />
        )}
      </div>
    </Panel>
  );
}
