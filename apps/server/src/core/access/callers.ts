import type { User } from '@shopbell/contracts';

import type { ProjectRow } from '../db/schema';
import type { Services } from '../services';

export interface Visitor {
  services: Services;
}

export interface SignedIn extends Visitor {
  user: User & { shownName: string };
  sessionId: string;
}

export interface InProject extends Visitor {
  project: ProjectRow;
}

export interface Staff extends SignedIn, InProject {
  /** False for a super admin who has access only through that role. */
  isMember: boolean;
}

/** What a use case knows of its caller, by the endpoint's access. */
export interface Callers {
  public: Visitor;
  user: SignedIn;
  superAdmin: SignedIn;
  member: Staff;
  projectAdmin: Staff;
  platform: InProject;
}
