import type { Route } from './core/http/route';
import { systemRoutes } from './core/http/systemRoutes';
import type { JobHandler } from './core/outbox/jobs';
import type { Sweep } from './core/sweeper';
import { alertRoutes } from './features/alerts/routes';
import { authRoutes } from './features/auth/routes';
import { sweepSignIns } from './features/auth/sessions';
import { mailCodes } from './features/auth/signInCodes';
import type { SignInPolicy } from './features/auth/signInPolicy';
import { sweepUnusedPhotos } from './features/catalog/photos';
import { catalogRoutes } from './features/catalog/routes';
import { deliverReply } from './features/conversations/deliverReply';
import { conversationRoutes } from './features/conversations/routes';
import { reviewProject } from './features/escalation/reviewProject';
import { reviewRinging } from './features/escalation/reviewRinging';
import { escalationRoutes } from './features/escalation/routes';
import { sendWaitingMail } from './features/escalation/sendWaitingMail';
import { watchHolder } from './features/escalation/watchHolder';
import { journeyRoutes } from './features/journeys/routes';
import { sendInvitation } from './features/members/invitationMail';
import { memberRoutes } from './features/members/routes';
import { notificationRoutes } from './features/notifications/routes';
import { sweepNotifications } from './features/notifications/sweep';
import { deliverWebPush } from './features/notifications/webPush';
import { orderRoutes } from './features/orders/routes';
import { overviewRoutes } from './features/overview/routes';
import { platformRoutes } from './features/platform/routes';
import { projectRoutes } from './features/projects/routes';
import { webhookRoutes } from './features/webhooks/routes';
import { deliverWebhook } from './features/webhooks/tellPlatform';

export function allRoutes(signInPolicy: SignInPolicy): Route[] {
  return [
    alertRoutes,
    authRoutes(signInPolicy),
    catalogRoutes,
    conversationRoutes,
    escalationRoutes,
    journeyRoutes,
    memberRoutes,
    notificationRoutes,
    orderRoutes,
    overviewRoutes,
    platformRoutes,
    projectRoutes,
    systemRoutes,
    webhookRoutes,
  ].flat();
}

export function allJobHandlers(signInPolicy: SignInPolicy): JobHandler[] {
  return [
    deliverReply,
    deliverWebhook,
    deliverWebPush,
    mailCodes(signInPolicy),
    reviewProject,
    reviewRinging,
    sendInvitation,
    sendWaitingMail,
    ...watchHolder,
  ];
}

export const allSweeps: Sweep[] = [sweepSignIns, sweepNotifications, sweepUnusedPhotos];
