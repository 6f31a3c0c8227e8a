import { endpoints } from '@shopbell/contracts';

import { created, route, type Route } from '../../core/http/route';
import { causeInMessage } from '../conversations/handOff';
import { createChannel, listChannels, updateChannel } from './channels';
import { readConnection, replaceApiKey } from './platformConnection';
import { createProject, listProjects, setProjectStatus, showProject } from './projects';
import { settingsOf, updateSettings } from './settings';

const { projects, settings, channels, platformConnection } = endpoints;

export const projectRoutes: Route[] = [
  route(projects.list, (caller, { query }) => listProjects(caller, query)),
  route(projects.create, (caller, { body }) => created(createProject(caller, body))),
  route(projects.get, showProject),
  route(projects.archive, (staff) => setProjectStatus(staff, 'archived')),
  route(projects.restore, (staff) => setProjectStatus(staff, 'active')),

  route(settings.get, ({ project }) => settingsOf(project)),
  route(settings.update, (staff, { body }) => updateSettings(staff, body)),
  route(settings.trySentence, ({ project }, { body }) => {
    const cause = causeInMessage(body.text, project);
    return { handoff: cause !== undefined, reason: cause?.reason ?? null };
  }),

  route(channels.list, (staff, { query }) => listChannels(staff, query)),
  route(channels.create, (staff, { body }) => created(createChannel(staff, body))),
  route(channels.update, (staff, { params, body }) => updateChannel(staff, params.id, body)),

  route(platformConnection.get, readConnection),
  route(platformConnection.createKey, (staff) => created(replaceApiKey(staff))),
];
