import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../device';

export const fileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    // The receiving app can read the file after the sheet closes, so the system evicts it later.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: fileName });
  },
};
