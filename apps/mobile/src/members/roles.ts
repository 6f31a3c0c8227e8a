import type { Role } from '@shopbell/contracts';

export const roleNames: Record<Role, string> = { operator: 'Operator', super_admin: 'Super admin' };

export const SUPER_ADMIN_REACH =
  'A super admin can open and change every project on this server, not only this one.';
