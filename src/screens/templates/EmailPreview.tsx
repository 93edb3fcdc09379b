import {attempt} from 'es-toolkit';
import type {ReactNode} from 'react';
import type {Caller} from '../../../domain/access/scope';
import {addDays} from '../../../domain/core/dates';
import {
  fillEmailTemplate,
  type EmailEntity,
  type EmailText,
  type EmailValues,
} from '../../../domain/templates/emailTemplates';
import {Text} from '../../components/base/Text';
import {Card, Paragraph} from '../../components/blocks/containers';
import {Notice} from '../../components/blocks/Notice';
import {describeError} from '../../locales/describe';
import {formatDate, formatMoney} from '../../locales/format';
import {useTranslate} from '../../locales/i18n';
import {getToday} from '../../store/companyClock';
import {useCaller} from '../../store/MemberContext';

const EXAMPLE_NUMBERS: Record<EmailEntity, string> = {
  quote: 'QT-0231',
  order: 'SO-0140',
  shipment: 'SP-0118',
  purchaseOrder: 'PO-0067',
};

function getExampleValues({company, user}: Caller, entity: EmailEntity): Required<EmailValues> {
  const laterDate = formatDate(addDays(getToday(), 30), 'full');
  return {
    recipientName: 'Omar Haddad',
    partyName: 'Gulf Line Spares',
    number: EXAMPLE_NUMBERS[entity],
    orderNumber: EXAMPLE_NUMBERS.order,
    buyerReference: 'GLS-4471',
    total: formatMoney('18240', 'USD'),
    date: formatDate(getToday(), 'full'),
    validUntil: laterDate,
    shipDate: laterDate,
    dueDate: laterDate,
    senderName: user.name,
    companyName: company.name,
  };
}

export function EmailPreview({
  entity,
  template,
}: {
  entity: EmailEntity;
  template: EmailText;
}): ReactNode {
  const t = useTranslate();
  const values = getExampleValues(useCaller(), entity);
  const [error, email] = attempt(() => fillEmailTemplate(entity, template, values));
  if (!email) {
    return <Notice tone="danger" title={describeError(error)} />;
  }
  return (
    <>
      <Card>
        <Text variant="title">{email.subject}</Text>
        <Text>{email.body}</Text>
      </Card>
      <Paragraph>{t('templates.exampleHelp')}</Paragraph>
    </>
  );
}
