import BlobUtil from 'react-native-blob-util';
import {generatePDF} from 'react-native-html-to-pdf';
import type {EncodedFile} from '../domain/core/files';
import {colors} from '../src/constants/theme';

const A4_POINTS = {width: 595, height: 842};
// iOS takes its page margin from this option; Android takes it from the document's @page rule.
const PAGE_MARGIN_POINTS = 34;

export async function renderPdf(html: string, baseName: string): Promise<EncodedFile> {
  const {filePath} = await generatePDF({
    html,
    ...A4_POINTS,
    padding: PAGE_MARGIN_POINTS,
    bgColor: colors.white,
    shouldPrintBackgrounds: true,
  });
  const base64: string = await BlobUtil.fs.readFile(filePath, 'base64');
  await BlobUtil.fs.unlink(filePath);
  return {name: `${baseName}.pdf`, contentType: 'application/pdf', base64};
}
