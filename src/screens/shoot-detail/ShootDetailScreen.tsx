import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { Fraction } from '../../components/fraction/Fraction';
import { IconButton } from '../../components/icon-button/IconButton';
import { LinkRow } from '../../components/link-row/LinkRow';
import { Notice } from '../../components/notice/Notice';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { type ShootScreenProps, withShoot } from '../../components/screen/withShoot';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { ShootNotes } from '../../components/shoot-notes/ShootNotes';
import { Viewfinder } from '../../components/viewfinder/Viewfinder';
import { deleteShoot } from '../../features/shoots/shootChanges';
import { getShootProgress } from '../../features/shoots/shootProgress';
import { hasReachedState, listShootItems } from '../../features/shoots/shootState';
import { joinDetails } from '../../features/text/text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useRecords } from '../../hooks/useRecords';
import { ShootFacts } from './ShootFacts';
import { ShootReport } from './ShootReport';
import { StageBar } from './StageBar';

const PRIMARY_ACTIONS = {
  planned: { label: 'Start packing', screen: 'Pack' },
  packing: { label: 'Continue packing', screen: 'Pack' },
  on_site: { label: 'Open on-site view', screen: 'OnSite' },
  wrapping: { label: 'Continue wrap', screen: 'Wrap' },
  done: undefined,
} as const;

const ShootDetail = ({ shoot }: ShootScreenProps) => {
  const navigation = useAppNavigation();
  const confirmDelete = useConfirmedDelete();
  const items = useRecords((records) => listShootItems(records, shoot.id));
  const kitNames = useRecords((records) =>
    shoot.kitIds.flatMap((kitId) => records.get('kit', kitId)?.name ?? []),
  );
  const { value, total, unitLabel } = getShootProgress(shoot, items);
  const params = { shootId: shoot.id };
  const primaryAction = PRIMARY_ACTIONS[shoot.state];
  const isDone = shoot.state === 'done';
  const openEditor = () => navigation.navigate('ShootEditor', params);

  async function handleDelete() {
    const consequence =
      'Its checklist, notes and photos are deleted on every device. Flags on your gear stay.';
    if (await confirmDelete(shoot.title, consequence, deleteShoot(shoot.id))) navigation.popToTop();
  }

  return (
    <Screen
      title="Shoot"
      headerAction={!isDone && <IconButton icon={Pencil} label="Edit shoot" onPress={openEditor} />}
      actions={
        primaryAction && (
          <Button
            label={primaryAction.label}
            variant="primary"
            onPress={() => navigation.navigate(primaryAction.screen, params)}
          />
        )
      }
    >
      <ScrollContent className="gap-3">
        <View>
          <AppText variant="title">{shoot.title}</AppText>
          {shoot.clientName ? <AppText tone="muted">{shoot.clientName}</AppText> : null}
        </View>
        <StageBar shoot={shoot} />
        {items.length === 0 && !isDone ? (
          <Notice
            message="This shoot has no items yet."
            action={{ label: 'Add a kit', onPress: openEditor }}
          />
        ) : (
          <Viewfinder className="px-5 py-4">
            <Fraction value={value} total={total} />
            <AppText variant="caption" tone="muted">
              {joinDetails(`items ${unitLabel}`, shoot.isCleanRun && 'Clean run', kitNames.join(', '))}
            </AppText>
          </Viewfinder>
        )}
        <ShootFacts shoot={shoot} />
        <ShootNotes shoot={shoot} />
        {isDone && <ShootReport shoot={shoot} items={items} />}
        {!isDone && hasReachedState(shoot, 'on_site') && (
          <View>
            <SectionTitle title="More" />
            <LinkRow
              icon={ListChecks}
              title="Pack list"
              detail="Add gear that you picked up later"
              onPress={() => navigation.navigate('Pack', params)}
            />
            {shoot.state === 'wrapping' && (
              <LinkRow
                icon={MapPin}
                title="On-site view"
                onPress={() => navigation.navigate('OnSite', params)}
              />
            )}
          </View>
        )}
        <Button label="Delete shoot" variant="destructive" className="mt-6" onPress={handleDelete} />
      </ScrollContent>
    </Screen>
  );
};

export const ShootDetailScreen = withShoot(ShootDetail);
