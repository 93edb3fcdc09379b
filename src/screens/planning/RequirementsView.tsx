import {groupBy, partition} from 'es-toolkit';
import {Fragment, type ReactNode} from 'react';
import {View} from 'react-native';
import type {PlanRequirements, SupplyLink} from '../../../domain/planning/operations';
import {getMaterialStatus, type Requirement} from '../../../domain/planning/requirements';
import {useApiQuery} from '../../api/useApiQuery';
import {useCommand} from '../../api/useCommand';
import {layout} from '../../components/base/layout';
import {Paragraph} from '../../components/blocks/containers';
import {ListRow} from '../../components/blocks/ListRow';
import {Notice} from '../../components/blocks/Notice';
import {SectionHeading} from '../../components/blocks/SectionHeading';
import {ButtonRow} from '../../components/frame/ActionBar';
import {showToast} from '../../components/overlays/dialogs';
import {QueryView} from '../../components/states/QueryView';
import {useAccess} from '../../hooks/useAccess';
import {formatList, formatReference} from '../../locales/format';
import {translate, useTranslate} from '../../locales/i18n';
import {useRecordOpener} from '../../navigation/useAppNavigation';
import {RequirementRow} from './RequirementRow';

const NOTICE_TONES = {available: 'success', incoming: 'info', short: 'warning'} as const;

function describeCoverAction(shortLines: readonly Requirement[]): string {
  const [madeLines, boughtLines] = partition(shortLines, line => line.isMade);
  if (madeLines.length === 0) {
    return translate('planning.requirements.createPurchase');
  }
  const key = boughtLines.length === 0 ? 'createPlans' : 'createBoth';
  return translate(`planning.requirements.${key}`, {count: madeLines.length});
}

function CoverButton({planId, lines}: {planId: string; lines: readonly Requirement[]}): ReactNode {
  const t = useTranslate();
  const {canCall} = useAccess();
  const command = useCommand('planning.coverShortages');
  const shortLines = lines.filter(line => line.short > 0);

  async function coverShortages(): Promise<void> {
    const outcome = await command.run({id: planId});
    if (outcome.status === 'done') {
      showToast(t('planning.requirements.covered'));
    }
  }

  if (shortLines.length === 0 || !canCall('planning.coverShortages')) {
    return null;
  }
  const label = describeCoverAction(shortLines);
  return (
    <View style={layout.block}>
      <ButtonRow
        actions={[{label, variant: 'primary', onPress: coverShortages, ...command.buttonProps}]}
      />
    </View>
  );
}

function SupplyList({supplies}: {supplies: readonly SupplyLink[]}): ReactNode {
  const t = useTranslate();
  const getOpener = useRecordOpener();
  return (
    <>
      <SectionHeading
        icon="link-variant"
        title={t('planning.requirements.supplies')}
        count={supplies.length}
      />
      {supplies.map(({collection, id, number, dueDate, skus}) => (
        <ListRow
          key={id}
          title={formatList(skus)}
          facts={[
            formatReference(number),
            t(`planning.requirements.supplyKinds.${collection}`),
            dueDate && t('core.dueOn', {date: dueDate}),
          ]}
          onPress={getOpener(collection, id)}
        />
      ))}
    </>
  );
}

function BuildableNotice({lines, buildable}: Omit<PlanRequirements, 'supplies'>): ReactNode {
  const t = useTranslate();
  const status = getMaterialStatus(lines);
  const summary = t(`planning.requirements.summaries.${status}`);
  return (
    <Notice
      tone={NOTICE_TONES[status]}
      title={buildable ? t('planning.requirements.canBuild', buildable) : summary}
      detail={buildable ? summary : undefined}
    />
  );
}

/** What an open plan still needs at every BOM level, with the action that covers what is short. */
export function RequirementsView({planId}: {planId: string}): ReactNode {
  const t = useTranslate();
  return (
    <QueryView query={useApiQuery('planning.getRequirements', {id: planId})}>
      {({lines, buildable, supplies}) => (
        <>
          {lines.length === 0 ? (
            <Paragraph>{t('planning.requirements.empty')}</Paragraph>
          ) : (
            <BuildableNotice lines={lines} buildable={buildable} />
          )}
          <CoverButton planId={planId} lines={lines} />
          {Object.entries(groupBy(lines, line => line.level)).map(([level, levelLines]) => (
            <Fragment key={level}>
              <SectionHeading
                icon={level === '1' ? 'cube-outline' : 'file-tree-outline'}
                title={t('planning.requirements.level', {level})}
                count={levelLines.length}
                action={{label: t('planning.requirements.needed')}}
              />
              {levelLines.map(line => (
                <RequirementRow key={line.productId} line={line} />
              ))}
            </Fragment>
          ))}
          {supplies.length > 0 && <SupplyList supplies={supplies} />}
        </>
      )}
    </QueryView>
  );
}
