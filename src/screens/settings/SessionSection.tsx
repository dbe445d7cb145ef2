import { View } from 'react-native';
import { Button } from '../../components/button/Button';
import type { Confirmation } from '../../components/confirm-dialog/ConfirmDialog';
import { useConfirm } from '../../components/confirm-dialog/ConfirmProvider';
import { formatCount } from '../../features/text/text';
import { useAccountState } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useServices } from '../../hooks/useServices';
import { useWaitingPhotoCount } from '../../hooks/useWaitingPhotoCount';

function getSignOutConfirmation(changeCount: number, photoCount: number): Confirmation {
  if (changeCount + photoCount === 0) {
    return {
      title: 'Sign out?',
      message: 'Your data is removed from this phone and stays in your account.',
      confirmLabel: 'Sign out',
      variant: 'primary',
    };
  }
  const unsyncedWork = [
    changeCount > 0 && formatCount(changeCount, 'change'),
    photoCount > 0 && formatCount(photoCount, 'photo'),
  ];
  const verb = changeCount + photoCount === 1 ? 'has' : 'have';
  return {
    title: 'Sign out and lose changes?',
    message: `${unsyncedWork.filter(Boolean).join(' and ')} ${verb} not synced yet. Sync first to keep your work.`,
    confirmLabel: 'Sign out anyway',
  };
}

export const SessionSection = () => {
  const navigation = useAppNavigation();
  const { session } = useServices();
  const confirm = useConfirm();
  const queuedCount = useAccountState((state) => state.queuedCount);
  const waitingPhotoCount = useWaitingPhotoCount();

  async function signOut() {
    if (await confirm(getSignOutConfirmation(queuedCount, waitingPhotoCount))) session.signOut();
  }

  return (
    <View className="gap-6 pt-6">
      <Button label="Sign out" onPress={signOut} />
      <Button
        label="Delete account"
        variant="destructive"
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </View>
  );
};
