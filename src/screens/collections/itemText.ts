import {
  getItemLabel,
  type CollectionItem,
  type CollectionStatus,
} from '../../../domain/collections/records';
import {getDuePill} from '../../components/base/commonPills';
import type {PillProps} from '../../components/base/Pill';
import type {Tone} from '../../constants/theme';
import {translate, translateUnchecked} from '../../locales/i18n';

const STATUS_TONES: Record<CollectionStatus, Tone> = {
  pending: 'info',
  submitted: 'warning',
  rejected: 'danger',
  confirmed: 'success',
  writtenOff: 'neutral',
  reversed: 'neutral',
  cancelled: 'neutral',
};

export function describeItem(item: CollectionItem): string {
  const {key, values} = getItemLabel(item);
  return translateUnchecked(key, values);
}

export function getItemPill({status, dueDate}: CollectionItem): PillProps {
  return status === 'pending'
    ? getDuePill(dueDate)
    : {label: translate(`collections.statuses.${status}`), tone: STATUS_TONES[status]};
}
