import { ScrollContent } from '../../components/screen/ScrollContent';
import { TabScreen } from '../../components/screen/TabScreen';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { CalendarSection } from './CalendarSection';
import { DataSection } from './DataSection';
import { InventorySection } from './InventorySection';
import { ReminderSection } from './ReminderSection';
import { SessionSection } from './SessionSection';

export const SettingsScreen = () => (
  <TabScreen title="Settings">
    <ScrollContent className="gap-2">
      <AccountSection />
      <CalendarSection />
      <ReminderSection />
      <InventorySection />
      <AppearanceSection />
      <DataSection />
      <SessionSection />
    </ScrollContent>
  </TabScreen>
);
