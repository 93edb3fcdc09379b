import {compact} from 'es-toolkit';
import * as logger from 'firebase-functions/logger';
import {MAX_BASKET_LINES} from '../../../domain/storefront/basket';
import {runCompanyTransaction} from '../../core/transaction';
import {submitInquiry} from '../submitInquiry';
import {addBasketCookie} from './basketCookie';
import {
  buildInitialFields,
  loadInquiryForm,
  toBasket,
  validateInquiryForm,
  type FieldErrors,
  type InquiryForm,
} from './inquiryForm';
import {getPageHref} from './links';
import {InquiryPage} from './pages/InquiryPage';
import {InquirySentPage} from './pages/messagePages';
import {createRedirect, renderPage} from './responses';
import type {RouteHandler, Site, SiteResponse} from './types';

const REFUSAL_STATUSES = {invalid: 422, rateLimited: 429, failed: 503} as const;

interface Refusal {
  reason: keyof typeof REFUSAL_STATUSES;
  errors?: FieldErrors;
}

/** Shows `form` as typed, and stores its lines as the basket. */
function renderForm(site: Site, form: InquiryForm, refusal?: Refusal): SiteResponse {
  const {notices} = site.texts;
  const basket = toBasket(form, site.basket);
  const page = (
    <InquiryPage
      site={{...site, basket}}
      form={form}
      errors={refusal?.errors ?? new Map()}
      notices={compact([
        refusal && notices[refusal.reason],
        form.hasWithdrawnLines && notices.withdrawn,
        basket.size === MAX_BASKET_LINES && notices.basketFull,
      ])}
    />
  );
  return addBasketCookie(
    renderPage(page, refusal && REFUSAL_STATUSES[refusal.reason]),
    site,
    basket,
  );
}

export const showInquiry: RouteHandler = async ({store, site, parameters}) => {
  const fields = buildInitialFields(site.basket, parameters.get('part') ?? '');
  return renderForm(site, await loadInquiryForm(store, fields));
};

export const postInquiry: RouteHandler = async ({
  environment,
  companyId,
  store,
  site,
  request,
  parameters,
}) => {
  const form = await loadInquiryForm(store, parameters);
  if (parameters.has('remove') || parameters.has('update') || form.hasWithdrawnLines) {
    return renderForm(site, form);
  }
  const validation = validateInquiryForm(form, site.texts);
  if ('errors' in validation) {
    return renderForm(site, form, {reason: 'invalid', errors: validation.errors});
  }
  const submission = {
    inquiry: validation.inquiry,
    basketLines: form.lines.map(({listing, quantity}) => ({
      text: listing.sku,
      quantity: Number(quantity),
    })),
    formId: form.formId,
    clientAddress: request.clientAddress,
  };
  const outcome = await runCompanyTransaction(environment, {companyId, actorId: null}, context =>
    submitInquiry(context, submission),
  ).catch((error: unknown) => {
    logger.error('Failed to store a storefront inquiry', error);
    return 'failed' as const;
  });
  return outcome === 'accepted'
    ? addBasketCookie(createRedirect(getPageHref(site, 'inquiry/sent')), site, new Map())
    : renderForm(site, form, {reason: outcome});
};

export const showInquirySent: RouteHandler = ({site}) =>
  renderPage(<InquirySentPage site={site} />);
