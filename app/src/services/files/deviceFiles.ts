import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { Files } from './Files';

const SHARED_FOLDER = 'exports';
// Where expo-document-picker puts its copy of a picked file.
const PICKED_FOLDER = 'DocumentPicker';

const removeFolder = (name: string) => {
  const folder = new Directory(Paths.cache, name);
  if (folder.exists) folder.delete();
};

export const deviceFiles: Files = {
  // The receiving app may read the file after the sheet closes, so it stays until the next share.
  share: async ({ name, mimeType, text }) => {
    removeFolder(SHARED_FOLDER);
    const file = new File(Paths.cache, SHARED_FOLDER, name);
    file.create({ intermediates: true });
    file.write(text);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  },

  // Any type, because mail and chat apps often save JSON under another.
  pick: async () => {
    removeFolder(PICKED_FOLDER);
    const asset = (await getDocumentAsync()).assets?.[0];
    return asset ? new File(asset.uri) : null;
  },

  removeLeftovers: () => {
    [SHARED_FOLDER, PICKED_FOLDER].forEach(removeFolder);
    return Promise.resolve();
  },
};
