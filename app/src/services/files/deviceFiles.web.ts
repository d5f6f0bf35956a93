import { getDocumentAsync } from 'expo-document-picker';

import type { Files } from './Files';

/** A browser downloads the file, and keeps no copy of its own. */
export const deviceFiles: Files = {
  share: ({ name, mimeType, text }) => {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },

  pick: async () => {
    const file = (await getDocumentAsync({ base64: false })).assets?.[0]?.file;
    if (!file) return null;
    return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) };
  },

  removeLeftovers: () => Promise.resolve(),
};
