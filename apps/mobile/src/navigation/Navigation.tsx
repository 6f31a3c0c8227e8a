import {
  DefaultTheme,
  getPathFromState,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useColors, useDialogs } from '@shopbell/design';
import { useEffect, useMemo, useState, type ReactElement } from 'react';

import { PushBanner } from '../notifications/PushBanner';
import { NewProjectScreen } from '../screens/NewProjectScreen';
import { ProjectsScreen } from '../screens/ProjectsScreen';
import { useCapabilities } from '../state/contexts';
import { useUser } from '../state/queries';
import { LINK_PREFIX, type IncomingLinks } from './incomingLinks';
import { navigatorDefaults } from './navigatorDefaults';
import { screenPaths, stateOfPath } from './paths';
import { ProjectNavigator } from './ProjectNavigator';
import type { RootRoutes } from './routes';
import { useOpenTaps } from './useOpenTaps';

const Stack = createNativeStackNavigator<RootRoutes>();

export function Navigation({ links }: { links: IncomingLinks }): ReactElement {
  const { basePath } = useCapabilities();
  const { lastProjectId } = useUser();
  const { background } = useColors();
  const dialogs = useDialogs();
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
      // With no action a link replaces what is open, as a tap does, instead of stacking projects.
      getActionFromState: () => undefined,
      getInitialURL: links.takeHeld,
      subscribe: links.follow,
    }),
    [basePath, links],
  );

  // When a session runs out, signing in again comes back to the same place.
  useEffect(() => {
    let last: Parameters<typeof getPathFromState>[0] | undefined;
    // Unlike onStateChange, this tells of the first state, and of screens that are still to load.
    const stop = container.addListener('state', ({ data }) => (last = data.state));
    return () => {
      stop();
      if (last) links.hold(LINK_PREFIX + getPathFromState(last, { screens: screenPaths }).slice(1));
    };
  }, [container, links]);

  // Left open over the next screen, a question would seem to be about that one.
  useEffect(() => {
    let screen: string | undefined;
    return container.addListener('state', () => {
      const previous = screen;
      screen = container.getCurrentRoute()?.key;
      if (previous && screen !== previous) dialogs.dismiss();
    });
  }, [container, dialogs]);

  return (
    <NavigationContainer
      ref={container}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={() => setReady(true)}
    >
      <PushBanner onOpen={open} />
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
    </NavigationContainer>
  );
}
