import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PAIRING_CODE_LIFETIME_HOURS } from '../../../domain/auth/commands';
import { useShowToast } from '../../context/ShowToastContext';
import { copyText } from '../../services/clipboard';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Panel } from '../Panel';

interface PairingCodePanelProps {
  pairingCode: string;
  kidName: string;
}

export function PairingCodePanel({ pairingCode, kidName }: PairingCodePanelProps): ReactElement {
  const showToast = useShowToast();

  async function copyCode(): Promise<void> {
    if (await copyText(pairingCode)) showToast('Code copied');
    else showToast("We couldn't copy the code. Type it instead.", 'error');
  }

  return (
    <Panel padding="content">
      <View className="items-center gap-0.5 rounded-2xl bg-raised px-3 py-4">
        <AppText variant="overline">Pairing code</AppText>
        <AppText variant="display" testID="pairing-code" selectable>
          {`${pairingCode.slice(0, 3)} ${pairingCode.slice(3)}`}
        </AppText>
        <AppText variant="caption" className="text-center">
          Works once, for {PAIRING_CODE_LIFETIME_HOURS} hours
        </AppText>
      </View>
      <AppText tone="muted" className="text-center">
        {`On ${kidName}'s device, open Pennyburrow and tap "I'm a kid". Then enter this code and ${kidName}'s PIN.`}
      </AppText>
      <Button
        label="Copy code"
        icon="content-copy"
        variant="plain"
        size="compact"
        onPress={copyCode}
      />
    </Panel>
  );
}
