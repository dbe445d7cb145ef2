import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/button/Button';
import { useConfirm } from '../../components/confirm-dialog/ConfirmProvider';
import { ListRow } from '../../components/list-row/ListRow';
import { Notice } from '../../components/notice/Notice';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { useAccount, useAccountState } from '../../hooks/useAccount';
import { useCalendarLink } from '../../hooks/useCalendarLink';
import { NOT_CONFIGURED_MESSAGE } from '../../services/calendar/describeCalendarError';

const DISCONNECT_CONFIRMATION = {
  title: 'Disconnect Google Calendar?',
  message: 'Kitcall stops reading your events. The shoots you imported stay.',
  confirmLabel: 'Disconnect',
};

/** `true` until the server says otherwise. If it cannot be asked, Connect reports why. */
function useIsCalendarConfigured(): boolean {
  const { api } = useAccount();
  const [isConfigured, setIsConfigured] = useState(true);
  useEffect(() => {
    api.request('get', '/calendar/status').then(
      (status) => setIsConfigured(status.isConfigured),
      () => undefined,
    );
  }, [api]);
  return isConfigured;
}

export const CalendarSection = () => {
  const confirm = useConfirm();
  const isConfigured = useIsCalendarConfigured();
  const isLinked = useAccountState((state) => state.user.calendarLinked);
  const { isBusy, errorMessage, connect, disconnect } = useCalendarLink();
  const linkStatus = isLinked ? 'Connected' : 'Not connected';
  const actionLabel = isLinked ? 'Disconnect' : 'Connect';

  async function toggleLink() {
    if (!isLinked) await connect();
    else if (await confirm(DISCONNECT_CONFIRMATION)) await disconnect();
  }

  return (
    <View>
      <SectionTitle title="Calendar" />
      <ListRow
        title="Google Calendar"
        detail={isConfigured ? linkStatus : NOT_CONFIGURED_MESSAGE}
        action={
          (isConfigured || isLinked) && (
            <Button
              label={actionLabel}
              accessibilityLabel={`${actionLabel} Google Calendar`}
              isBusy={isBusy}
              className="my-2 ml-3"
              onPress={toggleLink}
            />
          )
        }
      />
      {errorMessage && (
        <View className="pt-3">
          <Notice tone="danger" message={errorMessage} />
        </View>
      )}
    </View>
  );
};
