import type {ChineseMessages} from '../types';

export const en = {
  errors: {
    alreadyMember: '{{email}} is already a member.',
    teamFull: 'A team can have at most {{limit}} members.',
    tooManyMembers: 'A company can have at most {{limit}} active members.',
    tooManyTeams: 'A company can have at most {{limit}} teams.',
  },
};

export const zh: ChineseMessages<typeof en> = {
  errors: {
    alreadyMember: '{{email}} 已是公司成员。',
    teamFull: '每个团队最多 {{limit}} 人。',
    tooManyMembers: '每家公司最多 {{limit}} 名在职成员。',
    tooManyTeams: '每家公司最多 {{limit}} 个团队。',
  },
};
