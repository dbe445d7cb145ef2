import Copy from 'lucide-react-native/icons/copy';
import Navigation from 'lucide-react-native/icons/navigation';
import { View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { AppText } from '../app-text/AppText';
import { Button } from '../button/Button';
import { ButtonRow } from '../button-row/ButtonRow';
import { SectionTitle } from '../section-title/SectionTitle';
import { showErrorToast, showToast } from '../toast/toast';

export const AddressSection = ({ address }: { address: string | null }) => {
  const { externalApps } = useServices();
  const copyAddress = (text: string) =>
    externalApps.copyText(text).then(
      () => showToast('Address copied'),
      () => showErrorToast("Couldn't copy the address."),
    );
  const openMaps = (text: string) =>
    externalApps.openMaps(text).catch(() => showErrorToast('No maps app found. Copy the address instead.'));

  return (
    <View className="gap-3">
      <SectionTitle title="Address" />
      <AppText selectable variant={address ? 'heading' : 'body'} tone={address ? 'foreground' : 'muted'}>
        {address ?? 'No address saved.'}
      </AppText>
      {address ? (
        <ButtonRow>
          <Button label="Copy" icon={Copy} onPress={() => copyAddress(address)} />
          <Button label="Open in Maps" icon={Navigation} onPress={() => openMaps(address)} />
        </ButtonRow>
      ) : null}
    </View>
  );
};
