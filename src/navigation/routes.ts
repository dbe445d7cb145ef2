import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

export type AddedGear = { gearId: string; quantity: number };

/** A screen that chooses or creates gear pops back to one of these with `addedGear`. */
export type GearReceiver = 'KitEditor' | 'ShootEditor' | 'GearPicker';

export type TabParams = { Shoots: undefined; Kits: undefined; Gear: undefined; Settings: undefined };

export type RouteParams = {
  SignIn: undefined;
  CreateAccount: undefined;
  ResetPassword: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  ShootDetail: { shootId: string };
  ShootEditor:
    | {
        shootId?: string;
        kitId?: string;
        copyOfShootId?: string;
        afterShootId?: string;
        addedGear?: AddedGear[];
      }
    | undefined;
  Pack: { shootId: string };
  Verify: { shootItemId: string };
  Gate: { shootId: string };
  OnSite: { shootId: string };
  Wrap: { shootId: string };
  WrapResult: { shootId: string };
  CalendarImport: undefined;
  KitEditor:
    { kitId?: string; copyOfKitId?: string; copyOfShootId?: string; addedGear?: AddedGear[] } | undefined;
  GearPicker: { returnTo: GearReceiver; excludedGearIds: string[]; addedGear?: AddedGear[] };
  GearDetail: { gearId: string };
  GearEditor: { gearId?: string; name?: string; returnTo?: GearReceiver } | undefined;
  DescribeGear: { returnTo?: GearReceiver; startsNewKit?: boolean } | undefined;
  GearImport: undefined;
  InsuranceReport: undefined;
  SyncDetails: undefined;
  ChangePassword: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RouteParams> = NativeStackScreenProps<RouteParams, Name>;

export type AppNavigation = NativeStackNavigationProp<RouteParams>;
