import { CommonActions, type NavigationAction } from '@react-navigation/native';

export type TabParamList = {
  Home: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: undefined;
  SetupGuide: undefined;
  Scanner: undefined;
  /** With `hostId`, the screen renames that saved host. */
  ManualEntry: { hostId: string } | undefined;
  Player: undefined;
  Compatibility: undefined;
  About: undefined;
};

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges into the library's type.
    interface RootParamList extends RootStackParamList {}
  }
}

/** Returns an action that replaces the history with Home, and `topRoute` above it if given. */
export function createResetToHomeAction(topRoute?: keyof RootStackParamList): NavigationAction {
  const routeNames = topRoute ? ['Tabs', topRoute] : ['Tabs'];
  return CommonActions.reset({ routes: routeNames.map((name) => ({ name })) });
}
