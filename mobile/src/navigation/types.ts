import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { BalloonsParams } from './screens/balloons';
import type { BookParams } from './screens/book';
import type { GuideParams } from './screens/guide';
import type { MapParams } from './screens/map';
import type { PlannerParams } from './screens/planner';
import type { ToolsParams } from './screens/tools';

export type TabParams = Record<'Explore' | 'Plan' | 'Balloons' | 'Map' | 'Tools' | 'Book', undefined>;

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & GuideParams &
  PlannerParams &
  BalloonsParams &
  MapParams &
  ToolsParams &
  BookParams;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through it
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- only an interface can be merged
    interface RootParamList extends StackParams {}
  }
}
