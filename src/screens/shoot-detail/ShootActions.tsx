import Briefcase from 'lucide-react-native/icons/briefcase';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Route from 'lucide-react-native/icons/route';
import { View } from 'react-native';
import { Button } from '../../components/button/Button';
import { LinkRow } from '../../components/link-row/LinkRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import type { Shoot } from '../../features/records/types';
import { deleteShoot } from '../../features/shoots/shootChanges';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';

export const ShootActions = ({ shoot, hasItems }: { shoot: Shoot; hasItems: boolean }) => {
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmedDelete();
  const { id: shootId, state } = shoot;

  async function handleDelete() {
    const consequence =
      'Its checklist, notes and photos are deleted on every device. Flags on your gear stay.';
    if (await confirmDelete(shoot.title, consequence, deleteShoot(shootId))) navigation.popToTop();
  }

  return (
    <View>
      <SectionTitle title="More" />
      {(state === 'on_site' || state === 'wrapping') && (
        <LinkRow
          icon={ListChecks}
          title="Pack list"
          detail="Add gear that you picked up later"
          onPress={() => navigation.navigate('Pack', { shootId })}
        />
      )}
      {state === 'wrapping' && (
        <LinkRow
          icon={MapPin}
          title="On-site view"
          onPress={() => navigation.navigate('OnSite', { shootId })}
        />
      )}
      {state !== 'done' && (
        <LinkRow
          icon={Route}
          title="Plan the next stop"
          detail="Same client and gear"
          onPress={() => navigation.navigate('ShootEditor', { afterShootId: shootId })}
        />
      )}
      <LinkRow
        icon={CopyPlus}
        title="Duplicate shoot"
        onPress={() => navigation.navigate('ShootEditor', { copyOfShootId: shootId })}
      />
      {hasItems && (
        <LinkRow
          icon={Briefcase}
          title="Save list as a kit"
          onPress={() => navigation.navigate('KitEditor', { copyOfShootId: shootId })}
        />
      )}
      <Button label="Delete shoot" variant="destructive" className="mt-8" onPress={handleDelete} />
    </View>
  );
};
