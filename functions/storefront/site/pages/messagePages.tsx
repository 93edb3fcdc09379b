import type {ReactNode} from 'react';
import type {Language} from '../../../../domain/core/languages';
import {getPageHref} from '../links';
import {SITE_TEXTS, type SiteTexts} from '../texts';
import type {Site} from '../types';
import {HtmlDocument} from './HtmlDocument';
import {Icon, type IconName} from './Icon';
import {Layout} from './Layout';
import {SearchBand} from './SearchForm';

interface MessageProps {
  icon: IconName;
  title: string;
  help: string;
  action?: {label: string; href: string};
  headingTag?: 'h1' | 'h2';
  children?: ReactNode;
}

export function Message({
  icon,
  title,
  help,
  action,
  headingTag: Heading = 'h1',
  children,
}: MessageProps): ReactNode {
  return (
    <div className={icon === 'check' ? 'message success' : 'message'}>
      <Icon name={icon} />
      <Heading>{title}</Heading>
      <p>{help}</p>
      {children}
      {action && (
        <a className="button" href={action.href}>
          {action.label}
        </a>
      )}
    </div>
  );
}

function getCatalogAction(site: Site): MessageProps['action'] {
  return {label: site.texts.browseCatalog, href: getPageHref(site, '')};
}

export function InquirySentPage({site}: {site: Site}): ReactNode {
  const {sentTitle, sentHelp} = site.texts;
  return (
    <Layout site={site} title={sentTitle}>
      <Message icon="check" title={sentTitle} help={sentHelp} action={getCatalogAction(site)} />
    </Layout>
  );
}

export function NotFoundPage({site}: {site: Site}): ReactNode {
  const {notFoundTitle, notFoundHelp} = site.texts;
  return (
    <Layout site={site} title={notFoundTitle}>
      <SearchBand site={site} />
      <Message
        icon="search"
        title={notFoundTitle}
        help={notFoundHelp}
        action={getCatalogAction(site)}
      />
    </Layout>
  );
}

/** Names no company, so a storefront that is switched off looks like one that does not exist. */
export function ErrorPage({
  language,
  kind,
}: {
  language: Language;
  kind: keyof SiteTexts['errors'];
}): ReactNode {
  const {title, help} = SITE_TEXTS[language].errors[kind];
  return (
    <HtmlDocument language={language} title={title}>
      <main>
        <Message icon="nut" title={title} help={help} />
      </main>
    </HtmlDocument>
  );
}
