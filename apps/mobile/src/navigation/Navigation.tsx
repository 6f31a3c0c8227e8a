import {
  DefaultTheme,
  getPathFromState,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type NavigationState,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColors } from '@shopbell/design';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';

import { PushBanner } from '../notifications/PushBanner';
import { NewProjectScreen } from '../screens/NewProjectScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
import { useCapabilities } from '../state/contexts';
import { useUser } from '../state/queries';
import { LINK_PREFIX, type IncomingLinks } from './incomingLinks';
import { screenPaths, stateOfPath } from './paths';
import { ProjectNavigator } from './ProjectNavigator';
import type { RootRoutes } from './routes';
import { navigatorDefaults } from './ScreenGuard';
import { useOpenTaps } from './useOpenTaps';

const Stack = createNativeStackNavigator<RootRoutes>();

export function Navigation({ links }: { links: IncomingLinks }): ReactElement {
  const { basePath } = useCapabilities();
  const { lastProjectId } = useUser();
  const { background } = useColors();
  const container = useNavigationContainerRef<RootRoutes>();
  const [isReady, setReady] = useState(false);
  const open = useOpenTaps(container, isReady);

  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background, card: background } }),
    [background],
  );
  const linking = useMemo<LinkingOptions<RootRoutes>>(
    () => ({
      prefixes: [LINK_PREFIX],
      config: { path: basePath, screens: screenPaths },
      getStateFromPath: stateOfPath,
      getInitialURL: links.takeHeld,
      subscribe: links.follow,
    }),
    [basePath, links],
  );

  // When a session runs out, signing in again comes back to the same place.
  const lastState = useRef<NavigationState>(undefined);
  useEffect(
    () => () => {
      const path =
        lastState.current && getPathFromState(lastState.current, { screens: screenPaths });
      if (path) links.hold(LINK_PREFIX + path.slice(1));
    },
    [links],
  );

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
      onStateChange={(state) => (lastState.current = state)}
    >
      <Stack.Navigator
        {...navigatorDefaults}
        initialRouteName={lastProjectId ? 'Project' : 'Projects'}
      >
        <Stack.Screen name="Projects" component={ProjectsScreen} />
        <Stack.Screen name="NewProject" component={NewProjectScreen} />
        <Stack.Screen
          name="Project"
          component={ProjectNavigator}
          getId={({ params }) => params?.projectId}
          initialParams={{ projectId: lastProjectId ?? undefined }}
        />
        <Stack.Screen name="SigningOut">{() => null}</Stack.Screen>
      </Stack.Navigator>
      <PushBanner onOpen={open} />
    </NavigationContainer>
  );
}
