import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import LogIn from 'lucide-react-native/icons/log-in';
import Unplug from 'lucide-react-native/icons/unplug';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { Button } from '../../components/button/Button';
import { EmptyView } from '../../components/empty-view/EmptyView';
import { Notice } from '../../components/notice/Notice';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCalendarLink } from '../../hooks/useCalendarLink';
import { useServices } from '../../hooks/useServices';
import { ApiError } from '../../services/api/Api';
import { describeCalendarError } from '../../services/calendar/describeCalendarError';

const ConnectButton = ({ label, onConnected }: { label: string; onConnected(): void }) => {
  const { isBusy, errorMessage, connect } = useCalendarLink();
  return (
    <>
      {errorMessage && <Notice tone="danger" message={errorMessage} />}
      <Button
        label={label}
        variant="primary"
        isBusy={isBusy}
        onPress={async () => (await connect()) && onConnected()}
      />
    </>
  );
};

type Props = { error: unknown; onRetry(): void };

/** Says why there are no events to show, and offers the step that fixes it. */
export const CalendarErrorView = ({ error, onRetry }: Props) => {
  const navigation = useAppNavigation();
  const { session } = useServices();
  const message = describeCalendarError(error);
  const retryButton = <Button label="Try again" variant="primary" onPress={onRetry} />;

  switch (error instanceof ApiError ? error.code : undefined) {
    case 'calendar_not_linked':
      return (
        <EmptyView
          artwork={CalendarPlus}
          title="Connect your calendar"
          message="Turn your bookings into shoots. Kitcall only reads events and never changes them."
        >
          <ConnectButton label="Connect Google Calendar" onConnected={onRetry} />
        </EmptyView>
      );
    case 'calendar_access_revoked':
      return (
        <EmptyView
          artwork={Unplug}
          title="Calendar access ended"
          message="Google no longer lets Kitcall read your events. Your shoots are safe."
        >
          <ConnectButton label="Reconnect" onConnected={onRetry} />
        </EmptyView>
      );
    case 'calendar_not_configured':
      return (
        <EmptyView artwork={CalendarOff} title="Import isn't available" message={message}>
          <Button label="New shoot" variant="primary" onPress={() => navigation.replace('ShootEditor')} />
        </EmptyView>
      );
    case 'no_network':
      return (
        <EmptyView artwork={WifiOff} title="Needs connection" message="Go online to read your calendar.">
          {retryButton}
        </EmptyView>
      );
    case 'unauthorized':
      return (
        <EmptyView artwork={LogIn} title="Sign in to import" message={message}>
          <Button label="Sign in" variant="primary" onPress={() => session.requireSignIn()} />
        </EmptyView>
      );
    default:
      return (
        <EmptyView artwork={CloudAlert} title="Couldn't read your calendar" message={message}>
          {retryButton}
        </EmptyView>
      );
  }
};
