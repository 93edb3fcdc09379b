import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {Icon} from '../../../components/base/Icon';
import {Text} from '../../../components/base/Text';
import {ListRow} from '../../../components/blocks/ListRow';
import {useTranslate} from '../../../locales/i18n';
import type {EditorControl} from './editorValues';

/** Shows the terms that will be printed, and opens their sheet. */
export function TermsRow({
  control,
  onPress,
}: {
  control: EditorControl;
  onPress: () => void;
}): ReactNode {
  const t = useTranslate();
  const [paymentTerms, validUntil, dischargePort, buyerReference, note] = useWatch({
    control,
    name: ['paymentTerms', 'validUntil', 'dischargePort', 'buyerReference', 'note'],
  });
  return (
    <ListRow
      title={t('quotes.editor.termsAndMarks')}
      facts={[
        t(`orders.paymentTerms.${paymentTerms}`),
        validUntil && t('quotes.editor.validUntil', {date: validUntil}),
        dischargePort,
        buyerReference,
      ]}
      leading={<Icon name="file-sign" color="navy" />}
      trailing={<Icon name="chevron-right" color="muted" />}
      onPress={onPress}>
      {note !== '' && (
        <Text variant="meta" numberOfLines={2}>
          {note}
        </Text>
      )}
    </ListRow>
  );
}
