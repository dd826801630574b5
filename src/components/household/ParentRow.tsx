import type { ReactElement } from 'react';
import type { Parent } from '../../../domain/family/parent';
import { useSession } from '../../context/SessionContext';
import { useIsOwner } from '../../hooks/household/useIsOwner';
import { CommandIconButton } from '../CommandButton';
import { ListRow } from '../ListRow';
import { MemberAvatar } from '../MemberAvatar';
import { StatusPill } from '../StatusPill';

function UnverifiedStatusPill({ kycStatus }: Pick<Parent, 'kycStatus'>): ReactElement {
  if (kycStatus === 'rejected')
    return <StatusPill tone="danger" label="No access: identity check failed" />;
  if (kycStatus === 'pending')
    return <StatusPill tone="warning" label="No access yet: checking identity" />;
  return <StatusPill tone="warning" label="No access yet: still signing up" />;
}

function RemoveParentButton({ parentId, name }: { parentId: string; name: string }): ReactElement {
  return (
    <CommandIconButton
      command="removeParent"
      input={{ parentId }}
      icon="person-remove"
      tone="danger"
      label={`Remove ${name}`}
      confirmation={{
        title: `Remove ${name}?`,
        message:
          'They lose access right away, devices they shared are unlinked, and their personal details are erased. The chores, allowances and limits they set up stay.',
        confirmLabel: 'Remove',
        isDestructive: true,
      }}
      successMessage={`${name} was removed`}
    />
  );
}

export function ParentRow({ parent }: { parent: Parent }): ReactElement {
  const { id, email, legalName, isOwner, kycStatus } = parent;
  const isViewer = useSession().memberId === id;
  const canRemove = useIsOwner() && !isViewer;
  const name = legalName ?? email;
  const roleLabel = isOwner ? 'Account owner' : 'Second parent';

  return (
    <ListRow
      leading={<MemberAvatar name={name} size={40} />}
      title={name}
      subtitle={legalName && !isViewer ? `${roleLabel}\n${email}` : roleLabel}
      trailing={
        isViewer ? (
          <StatusPill tone="brand" label="You" />
        ) : (
          canRemove && <RemoveParentButton parentId={id} name={name} />
        )
      }
      footer={kycStatus !== 'verified' && <UnverifiedStatusPill kycStatus={kycStatus} />}
    />
  );
}
