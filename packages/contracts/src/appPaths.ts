import type { TargetType } from './activity';

export interface TargetReference {
  projectId: string | null;
  targetType: TargetType | null;
  targetId: string | null;
}

/** Where the app shows a record, below `/app/` in a browser and `shopbell://` on a phone. */
export function pathOfTarget({ projectId, targetType, targetId }: TargetReference): string {
  if (projectId === null) return '';
  const screens: Partial<Record<TargetType, string>> = {
    conversation: `conversations/${targetId}`,
    order: `orders/${targetId}`,
    channel: 'settings',
  };
  return `projects/${projectId}/${(targetType && screens[targetType]) ?? 'overview'}`;
}
