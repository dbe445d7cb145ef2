import BellOff from 'lucide-react-native/icons/bell-off';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Notice } from '../../components/notice/Notice';
import { SectionTitle } from '../../components/section-title/SectionTitle';
import { SwitchRow } from '../../components/switch-row/SwitchRow';
import { useRecords } from '../../hooks/useRecords';
import { usePreference, useServices } from '../../hooks/useServices';

const PermissionNotice = () => {
  const { reminders, externalApps } = useServices();
  const permission = useStore(reminders.permission);
  const hasShoots = useRecords((records) => records.list('shoot').length > 0);
  if (permission === 'granted' || !hasShoots) return null;
  const action =
    permission === 'denied'
      ? {
          label: 'Settings',
          accessibilityLabel: 'Open phone settings',
          onPress: () => void externalApps.openSettings(),
        }
      : {
          label: 'Allow',
          accessibilityLabel: 'Allow notifications',
          onPress: () => void reminders.requestPermission(),
        };
  return (
    <Notice icon={BellOff} message="Your phone doesn't allow Kitcall to notify you yet." action={action} />
  );
};

export const ReminderSection = () => {
  const { preferences, reminders } = useServices();
  const areRemindersOn = usePreference((state) => state.areRemindersOn);

  function switchReminders(isOn: boolean) {
    preferences.setState({ areRemindersOn: isOn });
    if (isOn) void reminders.requestPermission();
  }

  return (
    <View className="gap-3">
      <View>
        <SectionTitle title="Reminders" />
        <SwitchRow
          title="Shoot reminders"
          detail="The evening before, an hour before if gear is unpacked, and if you haven't wrapped"
          value={areRemindersOn}
          onChange={switchReminders}
        />
      </View>
      {areRemindersOn && <PermissionNotice />}
    </View>
  );
};
