import type {ChineseMessages} from '../types';

export const en = {
  notSynced: 'Not synced yet',
  notSyncedHint: 'Your changes are saved on this phone. Tap to see or edit them.',
  empty: 'Everything has been sent. Work saved without a connection waits here.',
  fix: 'Fix',
  discardTitle: 'Discard this unsent work?',
  discardMessage: 'It is only on this phone, and cannot be brought back.',
  kinds: {photo: 'Photo', draft: 'Draft', followUp: 'Follow-up'},
};

export const zh: ChineseMessages<typeof en> = {
  notSynced: '尚未同步',
  notSyncedHint: '修改已保存在本机，点按可查看或编辑。',
  empty: '全部已发送。离线保存的内容会显示在这里。',
  fix: '修改',
  discardTitle: '放弃这项未发送的内容？',
  discardMessage: '它只保存在本机，放弃后无法恢复。',
  kinds: {photo: '照片', draft: '草稿', followUp: '跟进'},
};
