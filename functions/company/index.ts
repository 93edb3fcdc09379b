import type {companyOperations} from '../../domain/company/operations';
import type {ServerModule} from '../core/serverModule';
import {handOverWork} from './handOver';
import {inviteMember, withdrawInvitation} from './invitations';
import {listMembers} from './members';
import {mirrorUser} from './mirrorUser';
import {deactivateMember, getMember, getPeople, reactivateMember, saveMember} from './people';
import {createEmptyProfile, loadCompanyProfile, saveProfile} from './profile';
import {deleteRole, saveRole} from './roles';
import {
  removeExchangeRate,
  setDefaultLanguage,
  setExchangeRate,
  setOwnLanguage,
  setTimeZone,
} from './settings';
import {deleteTeam, saveTeam} from './teams';

export const companyServer: ServerModule<typeof companyOperations> = {
  handlers: {
    'company.getPeople': getPeople,
    'company.listMembers': listMembers,
    'company.invite': inviteMember,
    'company.withdrawInvitation': withdrawInvitation,
    'company.getMember': getMember,
    'company.saveMember': saveMember,
    'company.deactivateMember': deactivateMember,
    'company.reactivateMember': reactivateMember,
    'company.handOver': handOverWork,
    'company.saveTeam': saveTeam,
    'company.deleteTeam': deleteTeam,
    'company.saveRole': saveRole,
    'company.deleteRole': deleteRole,
    'company.getProfile': ({store}) => loadCompanyProfile(store),
    'company.saveProfile': saveProfile,
    'company.setDefaultLanguage': setDefaultLanguage,
    'company.setTimeZone': setTimeZone,
    'company.setExchangeRate': setExchangeRate,
    'company.removeExchangeRate': removeExchangeRate,
    'company.setOwnLanguage': setOwnLanguage,
  },
  triggers: {company: createEmptyProfile, users: mirrorUser},
};
