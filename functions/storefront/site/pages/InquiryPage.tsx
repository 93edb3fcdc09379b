import type {ReactNode} from 'react';
import {COUNTRY_CODES, getCountryName} from '../../../../domain/core/countries';
import type {Language} from '../../../../domain/core/languages';
import {getPageHref} from '../links';
import {InquiryField} from './InquiryField';
import {InquiryLines, type InquiryFormProps} from './InquiryLines';
import {Layout} from './Layout';

const PASTED_LIST_EXAMPLE = '04465-02220, 200\n1K0 615 301 AB, 80';

function CountryOptions({language}: {language: Language}): ReactNode {
  const {compare} = new Intl.Collator(language);
  return COUNTRY_CODES.map(code => ({code, name: getCountryName(code, language)}))
    .sort((first, second) => compare(first.name, second.name))
    .map(({code, name}) => (
      <option key={code} value={code}>
        {name}
      </option>
    ));
}

function BuyerDetails(props: InquiryFormProps): ReactNode {
  const {texts, language, companyName} = props.site;
  return (
    <section className="panel">
      <h2>{texts.yourDetails}</h2>
      <InquiryField {...props} name="companyName">
        {control => <input {...control} autoComplete="organization" />}
      </InquiryField>
      <InquiryField {...props} name="contactName">
        {control => <input {...control} autoComplete="name" />}
      </InquiryField>
      <InquiryField {...props} name="email">
        {control => <input {...control} type="email" autoComplete="email" />}
      </InquiryField>
      <InquiryField {...props} name="phone" isOptional>
        {control => <input {...control} type="tel" autoComplete="tel" />}
      </InquiryField>
      <InquiryField {...props} name="country">
        {control => (
          <select {...control} autoComplete="country">
            <option value="">{texts.chooseCountry}</option>
            <CountryOptions language={language} />
          </select>
        )}
      </InquiryField>
      <InquiryField {...props} name="message" hint={texts.messageHint} isOptional>
        {control => <textarea {...control} rows={3} />}
      </InquiryField>
      <button className="button commit">{texts.sendInquiry}</button>
      <p className="hint">{texts.describeRecipient(companyName)}</p>
    </section>
  );
}

export function InquiryPage({
  notices,
  ...props
}: InquiryFormProps & {notices: string[]}): ReactNode {
  const {site} = props;
  const {texts} = site;
  return (
    <Layout site={site} title={texts.yourInquiry}>
      <div className="container content">
        <div className="heading-row">
          <h1>{texts.yourInquiry}</h1>
        </div>
        {notices.map(notice => (
          <p key={notice} className="notice" role="alert">
            {notice}
          </p>
        ))}
        <form className="inquiry" method="post" action={getPageHref(site, 'inquiry')}>
          {/* Enter activates a form's first button, which would otherwise remove a line. */}
          <button className="visually-hidden" tabIndex={-1} aria-hidden />
          <input type="hidden" name="formId" value={props.form.formId} />
          <div className="stack">
            <InquiryLines {...props} />
            <section className="panel">
              <h2>{texts.ownList}</h2>
              <InquiryField {...props} name="pastedList" hint={texts.pasteHint} isOptional>
                {control => (
                  <textarea
                    {...control}
                    rows={6}
                    placeholder={PASTED_LIST_EXAMPLE}
                    spellCheck={false}
                  />
                )}
              </InquiryField>
            </section>
          </div>
          <BuyerDetails {...props} />
        </form>
      </div>
    </Layout>
  );
}
