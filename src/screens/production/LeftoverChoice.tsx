import type {ReactNode} from 'react';
import type {Redacted} from '../../../domain/access/hiddenFields';
import {SETTLEMENTS, type Settlement} from '../../../domain/production/materials';
import type {PlanMaterial} from '../../../domain/production/records';
import {ListRow} from '../../components/blocks/ListRow';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {Segments} from '../../components/blocks/Segments';
import {formatUnits} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';

interface LeftoverChoiceProps {
  materials: readonly Redacted<PlanMaterial>[];
  value: Settlement;
  onChange: (value: Settlement) => void;
}

/** Lists the material that an ending plan holds unused, and asks what becomes of it. */
export function LeftoverChoice({materials, value, onChange}: LeftoverChoiceProps): ReactNode {
  const t = useTranslate();
  const leftovers = materials.filter(material => material.heldQuantity > 0);
  if (leftovers.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        icon="cube-outline"
        title={t('production.leftovers.title')}
        count={leftovers.length}
      />
      {leftovers.map(({id, name, sku, heldQuantity, unit}) => (
        <ListRow key={id} title={`${sku} ${name}`} amount={formatUnits(heldQuantity, unit)} />
      ))}
      <Segments
        options={SETTLEMENTS.map(settlement => ({
          value: settlement,
          label: t(`production.leftovers.${settlement}`),
        }))}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
