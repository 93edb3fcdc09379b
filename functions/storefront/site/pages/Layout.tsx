import type {ReactNode} from 'react';
import {LOCALE_TAGS} from '../../../../domain/core/languages';
import {getFileHref, getPageHref} from '../links';
import {SITE_TEXTS} from '../texts';
import type {Site} from '../types';
import {HtmlDocument} from './HtmlDocument';
import {Icon} from './Icon';

function Header({site}: {site: Site}): ReactNode {
  const otherLanguage = site.language === 'en' ? 'zh' : 'en';
  return (
    <header>
      <div className="container">
        <a className="brand" href={getPageHref(site, '')}>
          {site.logoKey ? <img src={getFileHref(site, 'logo')} alt="" /> : <Icon name="nut" />}
          <span>{site.companyName}</span>
        </a>
        <a
          className="button plain"
          lang={LOCALE_TAGS[otherLanguage]}
          href={getPageHref(site, site.pagePath, otherLanguage)}>
          {SITE_TEXTS[otherLanguage].languageName}
        </a>
        <a className="button outline" href={getPageHref(site, 'inquiry')}>
          <Icon name="list" />
          <span className="wide-only">{site.texts.inquiry}</span>
          {site.basket.size > 0 && <span className="badge">{site.basket.size}</span>}
        </a>
      </div>
    </header>
  );
}

function Footer({site}: {site: Site}): ReactNode {
  const {texts} = site;
  const {email, phone, whatsApp, address} = site.settings;
  return (
    <footer>
      <div className="container">
        <div>
          <h2>{site.companyName}</h2>
          <p className="multiline">{address}</p>
        </div>
        {(email || phone || whatsApp) && (
          <div>
            <h2>{texts.contact}</h2>
            {email && <a href={`mailto:${email}`}>{email}</a>}
            {phone && (
              <a href={`tel:${phone.replace(/[^\d+]/g, '')}`}>{`${texts.phone} ${phone}`}</a>
            )}
            {whatsApp && (
              <a href={`https://wa.me/${whatsApp.replace(/\D/g, '')}`}>{`WhatsApp ${whatsApp}`}</a>
            )}
          </div>
        )}
        <div>
          <h2>{texts.forBuyers}</h2>
          <a href={getPageHref(site, '')}>{texts.catalog}</a>
          <a href={getPageHref(site, 'inquiry')}>{texts.yourInquiry}</a>
        </div>
      </div>
    </footer>
  );
}

/** Stays at the foot of the window once the basket has a line. */
export function BasketBar({site}: {site: Site}): ReactNode {
  const {texts, basket} = site;
  return (
    basket.size > 0 && (
      <div className="basket-bar">
        <div className="container">
          <p>
            <small>{texts.yourInquiry}</small>
            <strong>{texts.formatPartCount(basket.size)}</strong>
          </p>
          <a className="button accent" href={getPageHref(site, 'inquiry')}>
            {texts.reviewInquiry}
          </a>
        </div>
      </div>
    )
  );
}

interface LayoutProps {
  site: Site;
  title: string;
  metadata?: ReactNode;
  children: ReactNode;
}

export function Layout({site, title, metadata, children}: LayoutProps): ReactNode {
  return (
    <HtmlDocument
      language={site.language}
      title={`${title} | ${site.companyName}`}
      metadata={metadata}>
      <Header site={site} />
      <main>{children}</main>
      <Footer site={site} />
    </HtmlDocument>
  );
}
