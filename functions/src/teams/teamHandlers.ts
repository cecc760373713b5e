import type { teamOperations } from '@clubform/domain/operations/teamOperations';
import type { OperationHandlers } from '../core/operationHandler';
import { createTeam } from './createTeam';
import { joinTeam, lookUpInviteCode } from './joinTeam';
import {
  deleteFormerTeamContent,
  leaveTeam,
  listFormerTeams,
  listOnlyCoachTeams,
} from './leaveTeam';
import { rotateInviteCode, setInviteExpiry } from './manageInvite';
import { promoteMember, removeMember } from './manageMembers';
import { deleteTeam, renameTeam } from './manageTeam';

export const teamHandlers: OperationHandlers<typeof teamOperations> = {
  createTeam,
  renameTeam,
  deleteTeam,
  lookUpInviteCode,
  joinTeam,
  rotateInviteCode,
  setInviteExpiry,
  promoteMember,
  removeMember,
  leaveTeam,
  listOnlyCoachTeams,
  listFormerTeams,
  deleteFormerTeamContent,
};
