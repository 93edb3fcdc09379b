import type {ChineseMessages} from '../types';

export const en = {modules: 'Modules'};

export const zh: ChineseMessages<typeof en> = {modules: '模块'};
