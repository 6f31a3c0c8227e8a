import {
  getStateFromPath,
  type NavigationState,
  type PartialState,
  type PathConfigMap,
} from '@react-navigation/native';

import type { ProjectRoutes, RootRoutes } from './routes';

const projectPaths: Required<PathConfigMap<ProjectRoutes>> = {
  Tabs: {
    screens: {
      Overview: 'overview',
      Inbox: 'inbox',
      Orders: 'orders',
      Catalog: 'catalog',
      More: 'more',
    },
  },
  Conversation: 'conversations/:id',
  Order: 'orders/:id',
  Alerts: 'alerts',
  NewItem: 'catalog/new/:type',
  Item: 'catalog/:id',
  NewPartner: 'partners/new',
  Partner: 'partners/:id',
  Journeys: 'journeys',
  Settings: 'settings',
  ProjectDetails: 'settings/project',
  BusinessHours: 'settings/hours',
  HandoffRules: 'settings/handoffs',
  NewChannel: 'settings/channels/new',
  Channel: 'settings/channels/:id',
  Platform: 'settings/platform',
  Webhook: 'settings/platform/webhook',
  Admin: 'admin',
  Invite: 'admin/invite',
  ActivityLog: 'activity',
  Notifications: 'notifications',
  Profile: 'profile',
};

export const screenPaths = {
  SigningOut: '',
  Projects: 'projects',
  NewProject: 'projects/new',
  Project: { path: 'projects/:projectId', screens: projectPaths },
} as PathConfigMap<RootRoutes>;

const tabBeneath: Partial<Record<string, string>> = { Conversation: 'Inbox', Order: 'Orders' };

/** A chat or an order that is opened by its address has its own list beneath it to go back to. */
export function stateOfPath(
  path: string,
  config: Parameters<typeof getStateFromPath>[1] = { screens: screenPaths },
): PartialState<NavigationState> | undefined {
  const state = getStateFromPath(path, config);
  // The bare address is where signing out ends, and it opens wherever the user last was.
  if (state?.routes[0]?.name === 'SigningOut') return undefined;
  const project = state?.routes[0];
  const opened = project?.state?.routes[0];
  if (opened && opened.name !== 'Tabs') {
    const tab = { name: tabBeneath[opened.name] ?? 'Overview' };
    project.state = { index: 1, routes: [{ name: 'Tabs', state: { routes: [tab] } }, opened] };
  }
  return state;
}

export function projectHome(projectId: string): {
  routes: [{ name: 'Project'; params: RootRoutes['Project'] }];
} {
  return { routes: [{ name: 'Project', params: { projectId } }] };
}
