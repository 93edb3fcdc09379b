import type {ReactNode} from 'react';
import {StageBar} from '../../components/blocks/StageBar';
import {useTranslate} from '../../locales/i18n';

const STAGES = ['file', 'check', 'save'] as const;

export function ImportStages({doneCount}: {doneCount: number}): ReactNode {
  const t = useTranslate();
  return (
    <StageBar
      stages={STAGES.map((stage, index) => ({
        label: t(`importExport.stages.${stage}`),
        isDone: index < doneCount,
      }))}
    />
  );
}
