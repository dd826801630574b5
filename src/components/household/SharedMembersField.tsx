import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { MemberProfile } from '../../../domain/household/sharedDevice';
import { FieldFrame, type FieldProps } from '../form/FieldFrame';
import { MemberAvatar } from '../MemberAvatar';
import { Panel } from '../Panel';
import { ToggleRow } from '../ToggleRow';

interface SharedMembersFieldProps<Values extends FieldValues, Output> extends Pick<
  FieldProps<Values, Output>,
  'control' | 'name'
> {
  members: readonly MemberProfile[];
}

export function SharedMembersField<Values extends FieldValues, Output>({
  control,
  name,
  members,
}: SharedMembersFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const selectedIds: string[] = field.value;

  function setSelection(memberId: string, isSelected: boolean): void {
    const otherIds = selectedIds.filter((id) => id !== memberId);
    field.onChange(isSelected ? [...otherIds, memberId] : otherIds);
  }

  return (
    <FieldFrame label="Who can use it" error={fieldState.error}>
      <Panel>
        {members.map(({ id, role, firstName, avatarColor }) => (
          <ToggleRow
            key={id}
            leading={<MemberAvatar name={firstName} color={avatarColor} size={40} />}
            title={firstName}
            subtitle={role === 'parent' ? 'Parent' : undefined}
            requiresConnection={false}
            value={selectedIds.includes(id)}
            onChange={(isSelected) => setSelection(id, isSelected)}
          />
        ))}
      </Panel>
    </FieldFrame>
  );
}
