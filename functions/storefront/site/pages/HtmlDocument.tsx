import type {ReactNode} from 'react';
import {LOCALE_TAGS, type Language} from '../../../../domain/core/languages';
import {FAVICON_URL} from './Icon';
import {STYLE_SHEET} from './styleSheet';

interface HtmlDocumentProps {
  language: Language;
  title: string;
  /** Tags for search engines and link previews. A page without them is not indexed. */
  metadata?: ReactNode;
  children: ReactNode;
}

export function HtmlDocument({language, title, metadata, children}: HtmlDocumentProps): ReactNode {
  return (
    <html lang={LOCALE_TAGS[language]}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        {/* iOS would turn part numbers into telephone links. */}
        <meta name="format-detection" content="telephone=no" />
        <title>{title}</title>
        <link rel="icon" href={FAVICON_URL} />
        {metadata ?? <meta name="robots" content="noindex" />}
        <style>{STYLE_SHEET}</style>
      </head>
      <body>{children}</body>
    </html>
  );
}
