import {useState, type ReactNode} from 'react';
import type {Redacted} from '../../../../domain/access/hiddenFields';
import {INSPECTION_LIMITS} from '../../../../domain/production/batchOperations';
import {sumDefects} from '../../../../domain/production/inspectionFindings';
import type {Defect} from '../../../../domain/production/records';
import type {BatchDetail} from '../../../../domain/production/replies';
import {Paragraph} from '../../../components/blocks/containers';
import {ListRow} from '../../../components/blocks/ListRow';
import {SectionHeading} from '../../../components/blocks/SectionHeading';
import {formatNumber} from '../../../locales/format';
import {useTranslate} from '../../../locales/i18n';
import {DefectSheet} from './DefectSheet';

interface DefectListProps {
  batch: Redacted<BatchDetail>;
  failedQuantity: number;
  defects: readonly Defect[];
  /** Without it the defects are read-only. */
  onChange?: (defects: Defect[]) => void;
}

export function DefectList({batch, failedQuantity, defects, onChange}: DefectListProps): ReactNode {
  const t = useTranslate();
  // An index past the last defect adds one.
  const [editedIndex, setEditedIndex] = useState<number>();
  const unexplainedQuantity = failedQuantity - sumDefects(defects);

  function replaceDefect(index: number, replacements: Defect[]): void {
    onChange?.([...defects.slice(0, index), ...replacements, ...defects.slice(index + 1)]);
    setEditedIndex(undefined);
  }

  return (
    <>
      <SectionHeading
        icon="alert-circle-outline"
        title={t('production.defects.title')}
        count={failedQuantity}
        action={
          onChange &&
          defects.length < INSPECTION_LIMITS.defects && {
            label: t('production.defects.add'),
            onPress: () => setEditedIndex(defects.length),
          }
        }
      />
      {defects.map(({reason, quantity, disposition}, index) => {
        const photoCount = batch.photos.filter(photo => photo.tag === reason).length;
        return (
          <ListRow
            key={index}
            title={reason || t('production.noReason')}
            amount={formatNumber(quantity)}
            facts={[
              photoCount > 0
                ? t('production.defects.photoCount', {count: photoCount})
                : t('production.defects.noPhoto'),
            ]}
            pill={{
              label: t(`production.dispositions.${disposition}`),
              tone: disposition === 'scrap' ? 'danger' : 'warning',
            }}
            onPress={onChange && (() => setEditedIndex(index))}
          />
        );
      })}
      {unexplainedQuantity > 0 && (
        <Paragraph>
          {t(
            batch.checks.length > 0
              ? 'production.defects.reasonRequired'
              : 'production.defects.reasonOptional',
            {quantity: unexplainedQuantity},
          )}
        </Paragraph>
      )}
      {failedQuantity === 0 && <Paragraph>{t('production.defects.none')}</Paragraph>}
      {editedIndex !== undefined && (
        <DefectSheet
          batch={batch}
          initialValues={
            defects[editedIndex] ?? {
              reason: null,
              quantity: Math.max(1, unexplainedQuantity),
              disposition: 'scrap',
            }
          }
          onSave={defect => replaceDefect(editedIndex, [defect])}
          onRemove={defects[editedIndex] && (() => replaceDefect(editedIndex, []))}
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
