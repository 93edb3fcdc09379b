import type {companyOperations} from '../../domain/company/operations';
import type {ServerModule} from '../core/serverModule';
import {inviteMember} from './invitations';
import {listMembers, mirrorUser} from './members';
import {createEmptyProfile} from './profile';
import {saveTeam} from './teams';

export const companyServer: ServerModule<typeof companyOperations> = {
  handlers: {
    'company.invite': inviteMember,
    'company.saveTeam': saveTeam,
    'company.listMembers': listMembers,
  },
  triggers: {company: createEmptyProfile, users: mirrorUser},
};
