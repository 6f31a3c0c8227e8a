import { homeScreenSteps } from '@shopbell/contracts';

import { findUserWithAccess } from '../../core/access/projectAccess';
import { DAY, shift } from '../../core/clock';
import { defineJob, handleJob } from '../../core/outbox/jobs';
import { readProject } from '../../core/readProject';

export const invitationJob = defineJob<{ projectId: string; userId: string; from: string }>(
  'invitation',
);

export const sendInvitation = handleJob(invitationJob, async (services, invitation, attempt) => {
  const { db, clock, mailer, settings } = services;
  const { projectId, userId, from } = invitation;
  const person = await findUserWithAccess(db, userId, projectId);
  if (!person || clock.now() > shift(attempt.createdAt, DAY)) return;

  const project = await readProject(db, projectId);
  await mailer.send({
    to: person.email,
    subject: `${from} invited you to ${project.name} on Shopbell`,
    text: [
      `${from} invited you to answer the customers of ${project.name} with Shopbell.`,
      '',
      `Sign in with this address, ${person.email}, at:`,
      `${settings.publicUrl}/app/`,
      '',
      `The Shopbell phone app asks for the server's address. It is ${settings.publicUrl}`,
      '',
      'On an iPhone, Shopbell rings while it is closed only from the Home Screen:',
      ...homeScreenSteps(settings.publicUrl).map((step, index) => `${index + 1}. ${step}`),
      '',
    ].join('\n'),
  });
});
