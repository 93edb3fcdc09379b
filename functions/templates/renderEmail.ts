import {AppError} from '../../domain/core/errors';
import type {Language} from '../../domain/core/languages';
import {DEFAULT_EMAILS} from '../../domain/templates/defaultEmails';
import {
  fillEmailTemplate,
  type EmailEntity,
  type EmailText,
  type EmailValues,
} from '../../domain/templates/emailTemplates';
import type {Context} from '../core/context';

interface EmailRequest {
  /** Null selects the built-in template in `language`. */
  templateId: string | null;
  entity: EmailEntity;
  language: Language;
  /** Must leave out what the caller's role hides. `recipientName` defaults to `partyName`. */
  values: EmailValues;
}

/** Adds `companyName` and `senderName` to `values`. */
export async function renderEmail(
  {store, company, user}: Context,
  {templateId, entity, language, values}: EmailRequest,
): Promise<EmailText> {
  const template = templateId === null ? null : await store.get('templates', templateId);
  if (template && (template.kind !== 'email' || template.entity !== entity)) {
    throw new AppError('core.notFound');
  }
  return fillEmailTemplate(entity, template ?? DEFAULT_EMAILS[entity][language], {
    ...values,
    recipientName: values.recipientName || values.partyName,
    companyName: company.name,
    senderName: user.name,
  });
}
