// The default entry point joins paths through URL setters, which React Native's URL lacks.
import { cacheDirectory, writeAsStringAsync } from 'expo-file-system/legacy';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../device';

export const fileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, content }) {
    // Left for the system to evict: the receiving app can read it after the sheet has closed.
    const fileUri = `${cacheDirectory}${encodeURIComponent(fileName)}`;
    await writeAsStringAsync(fileUri, content, { encoding: 'utf8' });
    await shareAsync(fileUri, { mimeType, dialogTitle: fileName });
  },
};
