import { endpoints } from '@shopbell/contracts';

import { route, type Route } from '../../core/http/route';
import { inviteMember, removeMember, setRole } from './changeAccess';
import { listMembers } from './memberRecord';

const { members } = endpoints;

export const memberRoutes: Route[] = [
  route(members.list, (staff, { query }) => listMembers(staff, query)),
  route(members.invite, (staff, { body }) => inviteMember(staff, body)),
  route(members.setRole, (staff, { params, body }) => setRole(staff, params.userId, body.role)),
  route(members.remove, (staff, { params }) => removeMember(staff, params.userId)),
];
