import Pencil from 'lucide-react-native/icons/pencil';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { IconButton } from '../../components/icon-button/IconButton';
import { NameTitle } from '../../components/name-title/NameTitle';
import { Notice } from '../../components/notice/Notice';
import { ReadinessNotices } from '../../components/readiness-notices/ReadinessNotices';
import { Screen } from '../../components/screen/Screen';
import { ScrollContent } from '../../components/screen/ScrollContent';
import { type ShootScreenProps, withShoot } from '../../components/screen/withShoot';
import { ShootNotes } from '../../components/shoot-notes/ShootNotes';
import { listShootItems } from '../../features/shoots/shootState';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRecords } from '../../hooks/useRecords';
import { ProgressPanel } from './ProgressPanel';
import { SameBagNotice } from './SameBagNotice';
import { ShootActions } from './ShootActions';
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
  const hasItems = useRecords((records) => listShootItems(records, shoot.id).length > 0);
  const params = { shootId: shoot.id };
  const primaryAction = PRIMARY_ACTIONS[shoot.state];
  const isDone = shoot.state === 'done';
  const openEditor = () => navigation.navigate('ShootEditor', params);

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
          <NameTitle name={shoot.title} />
          {shoot.clientName ? <AppText tone="muted">{shoot.clientName}</AppText> : null}
        </View>
        <StageBar shoot={shoot} />
        {hasItems || isDone ? (
          <ProgressPanel shoot={shoot} />
        ) : (
          <Notice
            message="This shoot has no items yet."
            action={{ label: 'Add a kit', onPress: openEditor }}
          />
        )}
        <SameBagNotice shoot={shoot} />
        <ReadinessNotices shoot={shoot} />
        <ShootFacts shoot={shoot} />
        <ShootNotes shoot={shoot} />
        {isDone && <ShootReport shoot={shoot} />}
        <ShootActions shoot={shoot} hasItems={hasItems} />
      </ScrollContent>
    </Screen>
  );
};

export const ShootDetailScreen = withShoot(ShootDetail);
