import type { ComponentType } from 'react';
import type { IconName } from '../components/ui/Icon';
import type {
  StackParams,
  StackScreenProps,
  TabParams,
  TabScreenProps,
} from '../types/routes/params';

/** `path` is relative to /app/. Params that it does not name go in the query string, as strings. */
export type StackRoute = {
  [Name in keyof StackParams]: {
    name: Name;
    path: string;
    component: ComponentType<StackScreenProps<Name>>;
    /** The tab that the wide header marks. Defaults to the one that the screen was opened from. */
    tab?: keyof TabParams;
  };
}[keyof StackParams];

/** Its label is the common string `tabs.<name>`. */
export type TabRoute = {
  [Name in keyof TabParams]: {
    name: Name;
    path: string;
    icon: IconName;
    component: ComponentType<TabScreenProps<Name>>;
  };
}[keyof TabParams];

export interface RoleDefinition {
  /** The first tab is the role's home. */
  tabs: TabRoute[];
  screens: StackRoute[];
  /** Round buttons in the app header, such as the bell. */
  HeaderActions?: ComponentType;
  /** Mounted above every screen of the role, for alerts and background work. */
  Companion?: ComponentType;
}
