import { useServices } from '../../hooks/useServices';
import { Button } from '../button/Button';
import { showErrorToast } from '../toast/toast';

export const OpenSettingsButton = () => {
  const { externalApps } = useServices();
  const openSettings = () =>
    externalApps
      .openSettings()
      .catch(() => showErrorToast("Couldn't open Settings. Open it from your home screen."));
  return <Button label="Open Settings" onPress={openSettings} />;
};
