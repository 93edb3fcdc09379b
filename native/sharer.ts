import BlobUtil from 'react-native-blob-util';
import Share, {Social, type ShareOptions} from 'react-native-share';
import type {Sharer, ShareRequest} from '../src/services/types';

type ShareContent = Pick<ShareOptions, 'subject' | 'message' | 'url' | 'type'>;

async function prepareContent({file, subject, message}: ShareRequest): Promise<ShareContent> {
  if (!file) {
    return {subject, message};
  }
  // The library's Android file provider exposes the cache directory.
  const directory = BlobUtil.fs.dirs.CacheDir;
  const fileName = file.name.replace(/[/\\:]/g, '-');
  await BlobUtil.fs.writeFile(`${directory}/${fileName}`, file.base64, 'base64');
  return {
    subject,
    message,
    type: file.contentType,
    url: `file://${directory}/${encodeURIComponent(fileName)}`,
  };
}

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  return (await Share.open({...options, failOnCancel: false})).success;
}

export const sharer: Sharer = {
  share: async request => openShareSheet(await prepareContent(request)),

  async composeEmail({recipient, ...request}) {
    const content = {...(await prepareContent(request)), email: recipient};
    try {
      return (
        await Share.shareSingle({...content, message: content.message ?? '', social: Social.Email})
      ).success;
    } catch {
      // iOS rejects when Apple Mail has no account. Other mail apps are reachable through the share sheet.
      return openShareSheet(content);
    }
  },
};
