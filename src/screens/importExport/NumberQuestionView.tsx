import type {ReactNode} from 'react';
import type {NumberQuestion} from '../../../domain/importExport/importOperations';
import {
  DECIMAL_MARKS,
  parseNumberText,
  type DecimalMark,
} from '../../../domain/importExport/numberText';
import {Notice} from '../../components/blocks/Notice';
import {ScrollBody} from '../../components/frame/ScrollBody';
import {MenuRow} from '../../components/overlays/MenuSheet';
import {useTranslate} from '../../locales/i18n';
import type {ImportReviewProps} from './ImportReview';
import {ImportStages} from './ImportStages';
import {ImportStrip} from './ImportStrip';

/** Asks what a number such as "1,250" means, when nothing else in its column tells. */
export function NumberQuestionView({
  question,
  ...props
}: ImportReviewProps & {question: NumberQuestion}): ReactNode {
  const t = useTranslate();
  const {input, preview, loadPreview} = props;

  function answerQuestion(decimalMark: DecimalMark): void {
    const mapping = preview.mapping.map(column =>
      column.field === question.field ? {...column, decimalMark} : column,
    );
    loadPreview({...input, mapping});
  }

  return (
    <>
      <ImportStrip {...props} />
      <ScrollBody>
        <ImportStages doneCount={1} />
        <Notice
          icon="help-circle-outline"
          title={t('importExport.numberQuestion', question)}
          detail={t('importExport.numberQuestionHelp')}
        />
        {DECIMAL_MARKS.map(mark => (
          <MenuRow
            key={mark}
            label={parseNumberText(question.sample, mark) ?? ''}
            detail={t(
              question.sample.includes(mark)
                ? 'importExport.marksDecimals'
                : 'importExport.marksThousands',
            )}
            isLink
            onPress={() => answerQuestion(mark)}
          />
        ))}
      </ScrollBody>
    </>
  );
}
