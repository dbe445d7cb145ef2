import { View } from 'react-native';
import { Button } from '../../components/button/Button';
import { useConfirm } from '../../components/confirm-dialog/ConfirmProvider';
import { formatCount } from '../../features/text/text';
import { useAccount } from '../../hooks/useAccount';
import { useServices } from '../../hooks/useServices';

export const SessionSection = () => {
  const { session } = useServices();
  const { store } = useAccount();
  const confirm = useConfirm();

  async function signOut() {
    const { queuedCount } = store.state.getState();
    const isConfirmed = await confirm(
      queuedCount > 0
        ? {
            title: 'Sign out and lose changes?',
            message: `${formatCount(queuedCount, 'change has', 'changes have')} not synced yet. Connect first to keep your work.`,
            confirmLabel: 'Sign out anyway',
          }
        : {
            title: 'Sign out?',
            message: 'Your data is removed from this phone and stays in your account.',
            confirmLabel: 'Sign out',
            variant: 'primary',
          },
    );
    if (isConfirmed) session.signOut();
  }

  return (
    <View className="gap-2 pt-6">
      <Button label="Sign out" onPress={signOut} />
    </View>
  );
};
