import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { View } from 'react-native';
import { AppText } from '../../components/app-text/AppText';
import { Button } from '../../components/button/Button';
import { ButtonRow } from '../../components/button-row/ButtonRow';
import { Icon } from '../../components/icon/Icon';
import { showToast } from '../../components/toast/toast';
import type { CalendarEvent } from '../../features/calendar-import/calendarEvent';
import {
  dismissEventChange,
  type EventChange,
  updateShootFromEvent,
} from '../../features/calendar-import/eventChanges';
import type { Shoot } from '../../features/records/types';
import { deleteShoot } from '../../features/shoots/shootChanges';
import { useCommit } from '../../hooks/useCommit';
import { useConfirmedDelete } from '../../hooks/useConfirmedDelete';
import { useServices } from '../../hooks/useServices';

type FactProps = { label: string; value: string; previousValue: string };

const ChangedFact = ({ label, value, previousValue }: FactProps) => (
  <View>
    <AppText variant="caption" tone="warning" className="uppercase">
      {label}
    </AppText>
    <AppText>{value}</AppText>
    <AppText variant="caption" tone="muted">
      Was: {previousValue}
    </AppText>
  </View>
);

/** Shows what has happened to a shoot's event, and lets the user apply it or keep the shoot as it is. */
export const EventChangeCard = ({ change, now }: { change: EventChange; now: Date }) => {
  const { dates } = useServices();
  const commit = useCommit();
  const confirmDelete = useConfirmedDelete();
  const { shoot } = change;
  const formatTimes = ({ start, end }: Pick<Shoot, 'start' | 'end'>) =>
    dates.formatDayAndTimeRange(start, end, now);

  function updateShoot(event: CalendarEvent) {
    if (commit((records) => updateShootFromEvent(records, shoot.id, event))) showToast('Shoot updated');
  }

  return (
    <View className="mb-1 mt-2 gap-2 border-2 border-warning bg-surface p-3">
      <View className="flex-row items-center gap-2">
        <Icon source={change.type === 'cancelled' ? CalendarX : CalendarClock} tone="warning" />
        <AppText role="heading" variant="heading" numberOfLines={2} className="flex-1">
          {shoot.title}
        </AppText>
      </View>
      {change.type === 'cancelled' && (
        <ChangedFact
          label="Cancelled"
          value="No longer in your calendar"
          previousValue={formatTimes(shoot)}
        />
      )}
      {change.type === 'changed' && change.times && (
        <ChangedFact label="Moved" value={formatTimes(change.times)} previousValue={formatTimes(shoot)} />
      )}
      {change.type === 'changed' && change.location && (
        <ChangedFact
          label="Address changed"
          value={change.location.address ?? 'No address'}
          previousValue={shoot.address ?? 'No address'}
        />
      )}
      <ButtonRow>
        <Button
          label="Keep as is"
          accessibilityLabel={`Keep as is: ${shoot.title}`}
          variant="link"
          onPress={() => commit((records) => dismissEventChange(records, change))}
        />
        {change.type === 'cancelled' ? (
          <Button
            label="Delete shoot"
            accessibilityLabel={`Delete shoot: ${shoot.title}`}
            variant="destructive"
            onPress={() =>
              confirmDelete(
                shoot.title,
                'Its checklist, notes and photos are deleted on every device.',
                deleteShoot(shoot.id),
              )
            }
          />
        ) : (
          <Button
            label="Update shoot"
            accessibilityLabel={`Update shoot: ${shoot.title}`}
            onPress={() => updateShoot(change.event)}
          />
        )}
      </ButtonRow>
    </View>
  );
};
