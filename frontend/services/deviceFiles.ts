import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from './files';

export const deviceFiles: Files = {
  async shareCsv(fileName, text) {
    // Cleared before the next export, because on Android the receiver may read after the sheet closes.
    const exportDirectory = new Directory(Paths.cache, 'exports');
    if (exportDirectory.exists) exportDirectory.delete();
    exportDirectory.create();
    const file = new File(exportDirectory, fileName);
    file.create();
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },

  async pickFile() {
    // No MIME filter: Android providers label CSV files inconsistently.
    const { result: file } = await File.pickFileAsync({ multipleFiles: false });
    return file && { byteCount: file.size, readText: () => file.text() };
  },
};
