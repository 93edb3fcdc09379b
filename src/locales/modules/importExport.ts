import type {ChineseMessages} from '../types';

export const en = {export: 'Export'};

export const zh: ChineseMessages<typeof en> = {export: '导出'};
