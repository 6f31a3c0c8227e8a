import type { Role } from '@shopbell/contracts';

export const testNames = ['Ada', 'Sam', 'Kim'] as const;
export type TestName = (typeof testNames)[number];

export const testPeople: Record<TestName, { email: string; role: Role }> = {
  Ada: { email: 'ada@example.com', role: 'super_admin' },
  Sam: { email: 'sam@example.com', role: 'operator' },
  Kim: { email: 'kim@example.com', role: 'operator' },
};

export const testOperators = [testPeople.Sam, testPeople.Kim];
