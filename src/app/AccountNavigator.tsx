import { useEffect, useState } from 'react';
import { AccountContext } from '../hooks/useAccount';
import { useServices } from '../hooks/useServices';
import { getResumeState, saveResumeScreen } from '../navigation/resumeScreen';
import { CalendarImportScreen } from '../screens/calendar-import/CalendarImportScreen';
import { ChangePasswordScreen } from '../screens/change-password/ChangePasswordScreen';
import { DeleteAccountScreen } from '../screens/delete-account/DeleteAccountScreen';
import { DescribeGearScreen } from '../screens/describe-gear/DescribeGearScreen';
import { GateScreen } from '../screens/gate/GateScreen';
import { GearDetailScreen } from '../screens/gear-detail/GearDetailScreen';
import { GearEditorScreen } from '../screens/gear-editor/GearEditorScreen';
import { GearImportScreen } from '../screens/gear-import/GearImportScreen';
import { GearPickerScreen } from '../screens/gear-picker/GearPickerScreen';
import { InsuranceReportScreen } from '../screens/insurance-report/InsuranceReportScreen';
import { KitEditorScreen } from '../screens/kit-editor/KitEditorScreen';
import { OnSiteScreen } from '../screens/on-site/OnSiteScreen';
import { PackScreen } from '../screens/pack/PackScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ShootDetailScreen } from '../screens/shoot-detail/ShootDetailScreen';
import { ShootEditorScreen } from '../screens/shoot-editor/ShootEditorScreen';
import { SyncDetailsScreen } from '../screens/sync-details/SyncDetailsScreen';
import { VerifyScreen } from '../screens/verify/VerifyScreen';
import { WrapScreen } from '../screens/wrap/WrapScreen';
import { WrapResultScreen } from '../screens/wrap-result/WrapResultScreen';
import type { Account } from '../services/session/Account';
import { TabNavigator } from './TabNavigator';
import { Stack, ThemedNavigation } from './ThemedNavigation';

export const AccountNavigator = ({ account }: { account: Account }) => {
  const { getTime } = useServices();
  const [initialState] = useState(() => getResumeState(account, new Date(getTime())));

  useEffect(() => {
    account.scheduler.start();
    return () => account.scheduler.stop();
  }, [account]);

  return (
    <AccountContext value={account}>
      <ThemedNavigation
        initialState={initialState}
        onStateChange={(state) => saveResumeScreen(account, state)}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ShootDetail" component={ShootDetailScreen} />
        <Stack.Screen name="ShootEditor" component={ShootEditorScreen} />
        <Stack.Screen name="Pack" component={PackScreen} />
        <Stack.Screen name="Verify" component={VerifyScreen} />
        <Stack.Screen name="Gate" component={GateScreen} />
        <Stack.Screen name="OnSite" component={OnSiteScreen} />
        <Stack.Screen name="Wrap" component={WrapScreen} />
        <Stack.Screen name="WrapResult" component={WrapResultScreen} />
        <Stack.Screen name="CalendarImport" component={CalendarImportScreen} />
        <Stack.Screen name="KitEditor" component={KitEditorScreen} />
        <Stack.Screen name="GearPicker" component={GearPickerScreen} />
        <Stack.Screen name="GearDetail" component={GearDetailScreen} />
        <Stack.Screen name="GearEditor" component={GearEditorScreen} />
        <Stack.Screen name="DescribeGear" component={DescribeGearScreen} />
        <Stack.Screen name="GearImport" component={GearImportScreen} />
        <Stack.Screen name="InsuranceReport" component={InsuranceReportScreen} />
        <Stack.Screen name="SyncDetails" component={SyncDetailsScreen} />
        <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </ThemedNavigation>
    </AccountContext>
  );
};
