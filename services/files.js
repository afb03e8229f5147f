import { MINUTE_MS } from '@mastwatch/functions/domain/time';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const EXPORT_DIRECTORY_NAME = 'exports';

/** Android's share sheet can close before the receiving app has read the file. */
const DELETE_DELAY_MS = Platform.select({ android: MINUTE_MS, default: 0 });

function deleteDirectory(directory) {
  if (directory.exists) directory.delete();
}

/** Deletes the exports that remain when the app was closed during a share. */
export function deleteExportedFiles() {
  deleteDirectory(new Directory(Paths.cache, EXPORT_DIRECTORY_NAME));
}

export const files = {
  /** Resolves to {name, size, readBytes}, or to null when the user cancels. */
  async pickFile() {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const file = new File(assets[0].uri);
    return { name: assets[0].name, size: file.size, readBytes: () => file.bytes() };
  },

  /** Offers text as a CSV file in the share sheet, then deletes the file. */
  async shareCsv({ fileName, text }) {
    const directory = new Directory(Paths.cache, EXPORT_DIRECTORY_NAME, randomUUID());
    directory.create({ intermediates: true });
    try {
      const file = new File(directory, fileName);
      file.write(text);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    } finally {
      setTimeout(() => deleteDirectory(directory), DELETE_DELAY_MS);
    }
  },
};
