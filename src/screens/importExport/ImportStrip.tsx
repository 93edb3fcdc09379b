import type {ReactNode} from 'react';
import {IMPORT_MODES} from '../../../domain/importExport/importEntities';
import {SelectFilter} from '../../components/frame/SelectFilter';
import {Strip, StripItem} from '../../components/frame/Strip';
import {useTranslate} from '../../locales/i18n';
import {useCaller} from '../../store/MemberContext';
import type {ImportReviewProps} from './ImportReview';

/** The file, and beside it the mode or warehouse that it is imported with. */
export function ImportStrip({input, loadPreview, onChooseFile}: ImportReviewProps): ReactNode {
  const t = useTranslate();
  const {warehouses} = useCaller().company;
  return (
    <Strip>
      <StripItem icon="file-table-outline" label={input.file.name} onPress={onChooseFile} />
      {input.entity === 'products' && (
        <SelectFilter
          icon="database-import-outline"
          title={t('importExport.mode')}
          options={IMPORT_MODES.map(mode => ({
            value: mode,
            label: t(`importExport.modes.${mode}`),
            detail: t(`importExport.modeHints.${mode}`),
          }))}
          value={input.mode}
          onChange={mode => loadPreview({...input, mode})}
        />
      )}
      {input.entity === 'openingStock' && (
        <SelectFilter
          icon="warehouse"
          title={t('core.warehouse')}
          options={warehouses.map(({id, name}) => ({value: id, label: name}))}
          value={input.warehouseId ?? warehouses[0]?.id}
          onChange={warehouseId => loadPreview({...input, warehouseId})}
        />
      )}
    </Strip>
  );
}
