import type {ChineseMessages} from '../types';

export const en = {
  statuses: {draft: 'Draft', sent: 'Sent', accepted: 'Accepted', rejected: 'Rejected'},
  expired: 'Expired',
  revisionNumber: 'Revision {{revision}}',
};

export const zh: ChineseMessages<typeof en> = {
  statuses: {draft: '草稿', sent: '已发送', accepted: '已接受', rejected: '已拒绝'},
  expired: '已过期',
  revisionNumber: '第 {{revision}} 版',
};
