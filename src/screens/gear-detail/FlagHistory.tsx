import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Badge } from '../../components/badge/Badge';
import { FLAG_TONES } from '../../components/flag-badge/FlagBadge';
import { ListRow } from '../../components/list-row/ListRow';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { formatFlagLabel, listFlagHistory } from '../../features/gear/gearStatus';
import { joinDetails } from '../../features/text/text';
import { useRecords } from '../../hooks/useRecords';
import { useServices } from '../../hooks/useServices';

export const FlagHistory = ({ gearId }: { gearId: string }) => {
  const { dates } = useServices();
  const flags = useRecords((records) => listFlagHistory(records, gearId));
  return (
    <View>
      <SectionTitle title="Flag history" count={flags.length} />
      {flags.map((flag) => (
        <ListRow
          key={flag.id}
          title={joinDetails(formatFlagLabel(flag), dates.formatDate(flag.at))}
          titleTone={flag.cleared ? 'muted' : FLAG_TONES[flag.kind]}
          detail={joinDetails(flag.note, flag.shootTitleSnapshot)}
          trailing={
            <Badge
              label={flag.cleared ? 'Cleared' : 'Open'}
              tone={flag.cleared ? 'muted' : FLAG_TONES[flag.kind]}
            />
          }
        />
      ))}
      {flags.length === 0 && (
        <AppText variant="caption" tone="muted" className="pt-3">
          Never flagged as missing or damaged.
        </AppText>
      )}
    </View>
  );
};
