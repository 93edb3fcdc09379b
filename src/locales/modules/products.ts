import type {ChineseMessages} from '../types';

export const en = {};

export const zh: ChineseMessages<typeof en> = {};
