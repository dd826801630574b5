import { Linking } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ShowToastContext';

interface SupportContact {
  supportEmail: string;
  /** Opens a new message in the device's mail app. */
  contactSupport: () => void;
}

export function useSupportContact(): SupportContact {
  const { supportEmail } = useServices();
  const showToast = useShowToast();

  function contactSupport(): void {
    Linking.openURL(`mailto:${supportEmail}`).catch(() =>
      showToast(`We couldn't open a mail app. Write to ${supportEmail}`, 'error'),
    );
  }

  return { supportEmail, contactSupport };
}
