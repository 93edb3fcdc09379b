import {keepLocalCopy, pick} from '@react-native-documents/picker';
import {generatePDF} from 'react-native-html-to-pdf';
import Share from 'react-native-share';
import {pickSpreadsheet} from '../../native/pickSpreadsheet';
import {renderPdf} from '../../native/renderPdf';
import {sharer} from '../../native/sharer';
import {files} from '../support/blobUtilStandIn';
import {expectRefusal} from '../support/expectRefusal';

jest.mock('react-native-blob-util', () => jest.requireActual('../support/blobUtilStandIn'));
jest.mock('react-native-html-to-pdf', () => ({generatePDF: jest.fn()}));
jest.mock('react-native-share', () => ({
  __esModule: true,
  default: {open: jest.fn(), shareSingle: jest.fn()},
  Social: {Email: 'email'},
}));
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  isErrorWithCode: error => 'code' in error,
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
}));

const CSV_FILE = {name: '产品 2027/01.csv', contentType: 'text/csv', base64: btoa('sku\nA')};

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
});

describe('pickSpreadsheet', () => {
  beforeEach(() => {
    files.set('/cache/my files/import', CSV_FILE.base64);
    (pick as jest.Mock).mockResolvedValue([
      {uri: 'content://drive/1', name: CSV_FILE.name, type: 'text/csv', size: null},
    ]);
    jest.mocked(keepLocalCopy).mockResolvedValue([
      {
        status: 'success',
        sourceUri: 'content://drive/1',
        localUri: 'file:///cache/my%20files/import',
      },
    ]);
  });

  test('reads a content URI through a temporary copy', async () => {
    expect(await pickSpreadsheet(100)).toEqual(CSV_FILE);
    expect(files.size).toBe(0);
  });

  test('resolves to null on cancel', async () => {
    jest.mocked(pick).mockRejectedValue({code: 'OPERATION_CANCELED'});
    expect(await pickSpreadsheet(100)).toBeNull();
  });

  test('refuses an oversized file whose provider reports no size', () =>
    expectRefusal(pickSpreadsheet(2), 'core.fileTooLarge'));

  test('reports a failed copy', async () => {
    jest
      .mocked(keepLocalCopy)
      .mockResolvedValue([{status: 'error', sourceUri: 'content://drive/1', copyError: 'offline'}]);
    await expectRefusal(pickSpreadsheet(100), 'core.fileUnreadable');
  });
});

describe('sharer', () => {
  beforeEach(() => jest.mocked(Share.open).mockResolvedValue({success: true, message: ''}));

  test('shares a file from the cache directory under a safe name', async () => {
    await sharer.share({file: CSV_FILE});
    expect(decodeURIComponent(jest.mocked(Share.open).mock.calls[0][0].url!)).toBe(
      'file:///cache/产品 2027-01.csv',
    );
    expect(files.get('/cache/产品 2027-01.csv')).toBe(CSV_FILE.base64);
  });

  test('resolves to false on cancel', async () => {
    jest.mocked(Share.open).mockResolvedValue({success: false, dismissedAction: true, message: ''});
    expect(await sharer.share({message: 'link'})).toBe(false);
  });

  test('offers the share sheet when the mail app has no account', async () => {
    jest.mocked(Share.shareSingle).mockRejectedValue(new Error('Mail services are not available.'));
    await sharer.composeEmail({
      recipient: 'buyer@example.test',
      subject: 'QT-0001',
      file: CSV_FILE,
    });
    expect(Share.open).toHaveBeenCalledWith(
      expect.objectContaining({email: 'buyer@example.test', subject: 'QT-0001'}),
    );
  });
});

test('renderPdf returns the generated file under the document name', async () => {
  files.set('/cache/1.pdf', 'JVBERg==');
  jest.mocked(generatePDF).mockResolvedValue({filePath: '/cache/1.pdf'});
  expect(await renderPdf('<p>Quote</p>', 'QT-0001')).toEqual({
    name: 'QT-0001.pdf',
    contentType: 'application/pdf',
    base64: 'JVBERg==',
  });
});
