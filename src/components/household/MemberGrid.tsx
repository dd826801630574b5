import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import type { MemberProfile } from '../../../domain/household/sharedDevice';
import { AppText } from '../AppText';
import { MemberAvatar } from '../MemberAvatar';
import { Panel } from '../Panel';

interface MemberGridProps {
  members: readonly MemberProfile[];
  onSelect: (member: MemberProfile) => void;
}

export function MemberGrid({ members, onSelect }: MemberGridProps): ReactElement {
  return (
    <View className="-m-1.5 flex-row flex-wrap justify-center">
      {members.map((member) => (
        <Pressable
          key={member.id}
          role="button"
          onPress={() => onSelect(member)}
          className="w-1/2 p-1.5 active:opacity-70"
        >
          <Panel padding="content" className="grow items-center">
            <MemberAvatar name={member.firstName} color={member.avatarColor} size={72} />
            <View className="max-w-full items-center">
              <AppText variant="heading" numberOfLines={2} className="max-w-full text-center">
                {member.firstName}
              </AppText>
              {member.role === 'parent' && <AppText variant="overline">Parent</AppText>}
            </View>
          </Panel>
        </Pressable>
      ))}
    </View>
  );
}
