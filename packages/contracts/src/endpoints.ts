import { activityEndpoints } from './activity';
import { alertEndpoints } from './alerts';
import { authEndpoints } from './auth';
import { catalogEndpoints, partnerEndpoints, uploadEndpoints } from './catalog';
import { channelEndpoints } from './channels';
import { conversationEndpoints } from './conversations';
import type { Endpoint } from './endpoint';
import { journeyEndpoints } from './journeys';
import { memberEndpoints } from './members';
import { messageEndpoints } from './messages';
import { notificationEndpoints } from './notifications';
import { orderEndpoints } from './orders';
import { overviewEndpoints } from './overview';
import { platformEndpoints } from './platform';
import { platformConnectionEndpoints } from './platformConnection';
import { projectEndpoints } from './projects';
import { settingsEndpoints } from './settings';
import { systemEndpoints } from './system';

export const endpoints = {
  activity: activityEndpoints,
  alerts: alertEndpoints,
  auth: authEndpoints,
  catalog: catalogEndpoints,
  channels: channelEndpoints,
  conversations: conversationEndpoints,
  journeys: journeyEndpoints,
  members: memberEndpoints,
  messages: messageEndpoints,
  notifications: notificationEndpoints,
  orders: orderEndpoints,
  overview: overviewEndpoints,
  partners: partnerEndpoints,
  platform: platformEndpoints,
  platformConnection: platformConnectionEndpoints,
  projects: projectEndpoints,
  settings: settingsEndpoints,
  system: systemEndpoints,
  uploads: uploadEndpoints,
} satisfies Record<string, Record<string, Endpoint>>;
