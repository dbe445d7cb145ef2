import { useMemo, useState } from 'react';
import { Button } from '../../components/button/Button';
import { ButtonRow } from '../../components/button-row/ButtonRow';
import { LoadingView } from '../../components/loading-view/LoadingView';
import { Screen } from '../../components/screen/Screen';
import { showToast } from '../../components/toast/toast';
import type { CalendarEvent } from '../../features/calendar-import/calendarEvent';
import { importEvent } from '../../features/calendar-import/importEvent';
import { formatCount } from '../../features/text/text';
import { useAccount } from '../../hooks/useAccount';
import { useCalendarContents } from '../../hooks/useCalendarContents';
import { useCommit } from '../../hooks/useCommit';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useRecords } from '../../hooks/useRecords';
import type { ScreenProps } from '../../navigation/routes';
import { CalendarErrorView } from './CalendarErrorView';
import { EventList } from './EventList';
import { KitPickerSheet } from './KitPickerSheet';
import { useEventSelection } from './useEventSelection';

export const CalendarImportScreen = ({ navigation }: ScreenProps<'CalendarImport'>) => {
  const { userId } = useAccount();
  const commit = useCommit();
  const { contents, error, isLoading, reload } = useCalendarContents();
  const shoots = useRecords((records) => records.list('shoot'));
  const shootIdsByEventId = useMemo(
    () => new Map(shoots.map((shoot) => [shoot.calendarEventId, shoot.id])),
    [shoots],
  );
  const selection = useEventSelection(contents?.events.filter(({ id }) => !shootIdsByEventId.has(id)) ?? []);
  const { importableEvents, selectedEvents, getChoice, updateChoices } = selection;
  const [kitPickerEvents, setKitPickerEvents] = useState<CalendarEvent[]>();
  const leaveScreen = useDiscardGuard(selectedEvents.length > 0);

  function importSelectedEvents() {
    // One write for each shoot keeps a month of large kits under the limit on the size of a write.
    const areAllSaved = selectedEvents.every((event) =>
      commit((records) => importEvent(records, userId, event, getChoice(event))),
    );
    if (!areAllSaved) return;
    showToast(`Imported ${formatCount(selectedEvents.length, 'shoot')}`);
    leaveScreen(() => navigation.goBack());
  }

  if (!contents) {
    return (
      <Screen title="Calendar import">
        {isLoading ? (
          <LoadingView message="Reading your calendar" />
        ) : (
          <CalendarErrorView error={error} onRetry={reload} />
        )}
      </Screen>
    );
  }

  const hasSelection = selectedEvents.length > 0;
  return (
    <Screen
      title="Calendar import"
      actions={
        importableEvents.length > 0 && (
          <ButtonRow>
            <Button
              label="Set kit"
              accessibilityLabel="Set kit for all selected"
              disabled={!hasSelection}
              onPress={() => setKitPickerEvents(selectedEvents)}
            />
            <Button
              label={hasSelection ? `Import ${formatCount(selectedEvents.length, 'shoot')}` : 'Import shoots'}
              variant="primary"
              disabled={!hasSelection}
              onPress={importSelectedEvents}
            />
          </ButtonRow>
        )
      }
    >
      <EventList
        contents={contents}
        shootIdsByEventId={shootIdsByEventId}
        selection={selection}
        isRefreshing={isLoading}
        onRefresh={reload}
        onPickKit={(event) => setKitPickerEvents([event])}
      />
      {kitPickerEvents && (
        <KitPickerSheet
          events={kitPickerEvents}
          isChosen={(kitId) => kitPickerEvents.every((event) => getChoice(event).kitId === kitId)}
          onChoose={(kitId) => updateChoices(kitPickerEvents, { kitId, isSelected: true })}
          onClose={() => setKitPickerEvents(undefined)}
        />
      )}
    </Screen>
  );
};
