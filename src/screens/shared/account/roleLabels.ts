import type {MemberRole} from '../../../domain/scoutTeam';

export const ROLE_LABELS: Record<MemberRole, string> = {
  admin: 'Admin',
  scout: 'Scout',
};
