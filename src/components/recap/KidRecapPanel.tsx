import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { KidRecap } from '../../../domain/recap/recap';
import { describeChores, listFigures } from '../../../domain/recap/recapText';
import { AppText } from '../AppText';
import { ListRow } from '../ListRow';
import { MemberAvatar } from '../MemberAvatar';
import { Notice } from '../Notice';
import { Panel } from '../Panel';

export function KidRecapPanel({ kid }: { kid: KidRecap }): ReactElement {
  const { title, question } = kid.talkingPoint;
  return (
    <Panel>
      <ListRow
        leading={<MemberAvatar name={kid.firstName} color={kid.avatarColor} />}
        title={kid.firstName}
        subtitle={describeChores(kid)}
      />
      <View className="gap-3 pb-2">
        <View className="flex-row flex-wrap gap-2 px-1">
          {listFigures(kid).map(({ label, amount }) => (
            <View key={label} accessible className="min-w-[28%] grow">
              <AppText variant="amount">{amount}</AppText>
              <AppText variant="caption">{label}</AppText>
            </View>
          ))}
        </View>
        <Notice icon="forum" title={title} message={`You could ask: “${question}”`} />
      </View>
    </Panel>
  );
}
