import { View } from 'react-native';
import { Badge } from '../../components/badge/Badge';
import { FactRow } from '../../components/fact-row/FactRow';
import { LinkRow } from '../../components/link-row/LinkRow';
import { ListRow } from '../../components/list-row/ListRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { useAccountState } from '../../hooks/useAccount';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSessionState } from '../../hooks/useSessionState';
import { useSyncSummary } from '../../hooks/useSyncSummary';

export const AccountSection = () => {
  const navigation = useAppNavigation();
  const email = useAccountState((state) => state.user.email);
  const cleanRunCount = useAccountState((state) => state.cleanRunCount);
  const signInMethod = useSessionState((state) => state.signInMethod);
  const { label } = useSyncSummary();
  return (
    <View>
      <SectionTitle title="Account" />
      <FactRow label="Email" value={email ?? 'Hidden by Apple'} />
      {signInMethod === 'apple' && <FactRow label="Signed in with" value="Apple" />}
      <FactRow label="Clean runs" value={String(cleanRunCount)} />
      <LinkRow title="Sync" detail={label} onPress={() => navigation.navigate('SyncDetails')} />
      {signInMethod === 'password' && (
        <LinkRow title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
      )}
      <ListRow
        title="Team mode — coming soon"
        detail="Share kits and shoots with your crew"
        trailing={<Badge label="Soon" />}
      />
    </View>
  );
};
