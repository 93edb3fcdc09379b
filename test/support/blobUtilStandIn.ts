/** The files that react-native-blob-util would hold, as base64 by path. */
export const files = new Map<string, string>();

export default {
  fs: {
    dirs: {CacheDir: '/cache', DocumentDir: '/documents'},
    writeFile: async (path: string, base64: string) => void files.set(path, base64),
    readFile: async (path: string) => files.get(path),
    exists: async (path: string) => files.has(path),
    stat: async (path: string) => ({size: Buffer.byteLength(files.get(path)!, 'base64')}),
    unlink: async (path: string) => void files.delete(path),
  },
};
