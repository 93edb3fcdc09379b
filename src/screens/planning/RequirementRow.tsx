import type {ReactNode} from 'react';
import {getMaterialStatus, type Requirement} from '../../../domain/planning/requirements';
import type {PillProps} from '../../components/base/Pill';
import {ProgressBar} from '../../components/blocks/bars';
import {ListRow} from '../../components/blocks/ListRow';
import {formatUnits} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';

function getCoveragePill(line: Requirement): PillProps {
  switch (getMaterialStatus([line])) {
    case 'available':
      return {label: translate('planning.requirements.inStock'), tone: 'success'};
    case 'incoming':
      return {label: translate('planning.requirements.onItsWay'), tone: 'info'};
    case 'short':
      return {label: translate('planning.requirements.short', {count: line.short}), tone: 'danger'};
  }
}

export function RequirementRow({line}: {line: Requirement}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  const {needed, available, reserved, incoming, short} = line;
  const fromStock = Math.min(needed, available);
  return (
    <ListRow
      title={`${line.sku} ${line.name}`}
      amount={formatUnits(needed, line.unit)}
      facts={[
        t(line.isMade ? 'planning.requirements.made' : 'planning.requirements.bought'),
        t('routes.available', {count: available}),
        t('planning.requirements.incoming', {count: incoming}),
        reserved > 0 && t('planning.requirements.reserved', {count: reserved}),
      ]}
      pill={getCoveragePill(line)}
      onPress={getOpener('products', line.productId)}>
      <ProgressBar
        total={needed}
        segments={[
          {value: fromStock, color: 'navy'},
          {value: needed - fromStock - short, color: 'progress'},
          {value: short, color: 'red'},
        ]}
      />
    </ListRow>
  );
}
