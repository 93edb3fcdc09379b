import {compact} from 'es-toolkit';
import type {ReactNode} from 'react';
import {renderToStaticMarkup} from 'react-dom/server';
import {LOCALE_TAGS} from '../../../domain/core/languages';
import {toDataUri, type ImageFile} from '../../../domain/media/records';
import {PAGE_WIDTH, type DocumentLayout} from '../layout/documentLayout';
import {BOXES_PER_ROW, paginateTables, type TablePart} from './paginate';
import {Boxes, LinesTable, Signatures} from './sections';
import {STYLE_SHEET} from './styleSheet';

interface PageProps {
  layout: DocumentLayout;
  logo: ImageFile | undefined;
  tableParts: TablePart[];
  pageNumber: number;
  pageCount: number;
}

function formatPageLabel({layout, pageNumber, pageCount}: PageProps): string {
  return compact([layout.issueLabel, layout.texts.formatPageNumber(pageNumber, pageCount)]).join(
    ' · ',
  );
}

function FirstPageHeader(props: PageProps): ReactNode {
  const {layout, logo} = props;
  return (
    <>
      <header className="letterhead">
        {logo && <img alt="" src={toDataUri(logo)} />}
        <div className="issuer-name">{layout.issuerName}</div>
        <div className="identity">
          <h1>{layout.title}</h1>
          <div className="number">{layout.number}</div>
          <div className="muted">{formatPageLabel(props)}</div>
        </div>
      </header>
      <Boxes boxes={layout.parties} boxesPerRow={BOXES_PER_ROW.parties} />
      <Boxes boxes={layout.fields} boxesPerRow={BOXES_PER_ROW.fields} />
    </>
  );
}

function RunningHeader(props: PageProps): ReactNode {
  const {issuerName, title, number} = props.layout;
  return (
    <header className="running-header muted">
      <div>{issuerName}</div>
      <div className="identity">{`${title} ${number} · ${formatPageLabel(props)}`}</div>
    </header>
  );
}

function Page(props: PageProps): ReactNode {
  const {layout, tableParts, pageNumber, pageCount} = props;
  return (
    <section className="page">
      {pageNumber === 1 ? <FirstPageHeader {...props} /> : <RunningHeader {...props} />}
      {tableParts.map((part, index) => (
        <LinesTable key={index} {...part} />
      ))}
      {pageNumber === pageCount && (
        <>
          <Boxes boxes={layout.notes} boxesPerRow={BOXES_PER_ROW.notes} />
          <Signatures signatures={layout.signatures} />
        </>
      )}
    </section>
  );
}

/** Returns a self-contained page that loads nothing from the network. */
export function renderHtml(layout: DocumentLayout, logo: ImageFile | undefined): string {
  const pages = paginateTables(layout);
  const markup = renderToStaticMarkup(
    <html lang={LOCALE_TAGS[layout.texts.language]}>
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content={`width=${PAGE_WIDTH}`} />
        <title>{`${layout.title} ${layout.number}`}</title>
        <style>{STYLE_SHEET}</style>
      </head>
      <body>
        {pages.map((tableParts, index) => (
          <Page
            key={index}
            layout={layout}
            logo={logo}
            tableParts={tableParts}
            pageNumber={index + 1}
            pageCount={pages.length}
          />
        ))}
      </body>
    </html>,
  );
  return `<!DOCTYPE html>${markup}`;
}
