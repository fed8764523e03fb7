import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type {
  CompositeScreenProps,
  NavigatorScreenParams,
} from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { AccountStackParams } from './accounts';
import type { CleanerStackParams, CleanerTabParams } from './cleaner';
import type { OfficeStackParams, OfficeTabParams } from './office';
import type { PlanningStackParams, PlanningTabParams } from './planning';
import type { PortalStackParams, PortalTabParams } from './portal';
import type { RecordStackParams, RecordTabParams } from './records';

export type TabParams = CleanerTabParams &
  OfficeTabParams &
  PlanningTabParams &
  PortalTabParams &
  RecordTabParams;

export type StackParams = AccountStackParams &
  CleanerStackParams &
  OfficeStackParams &
  PlanningStackParams &
  PortalStackParams &
  RecordStackParams & {
    Tabs: NavigatorScreenParams<TabParams> | undefined;
    Report: { jobId: string };
    SyncStatus: undefined;
  };

export type StackScreenProps<Name extends keyof StackParams> =
  NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

// React Navigation types useNavigation through this global interface.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParams {}
  }
}
