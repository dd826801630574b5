import { useServices } from '../../context/ServicesContext';
import { useShowToast } from '../../context/ShowToastContext';
import { shareTextFile } from '../../services/share';
import type { SharedTextFile } from '../../services/SharedFile';

/** Returns a function that opens the share sheet for a file, and shows a toast when that fails. */
export function useShareExport(): (file: SharedTextFile) => Promise<void> {
  const { crashReporter } = useServices();
  const showToast = useShowToast();

  return (file) =>
    shareTextFile(file).catch((error) => {
      crashReporter?.recordError(error);
      showToast("We couldn't share the file. Try again.", 'error');
    });
}
