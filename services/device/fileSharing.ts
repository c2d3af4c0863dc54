import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export interface FileSharingService {
  shareCsv(fileName: string, csv: string): Promise<void>;
}

export const deviceFileSharing: FileSharingService = {
  async shareCsv(fileName, csv) {
    // The receiving app can read the file after shareAsync resolves, so the file stays in the cache directory.
    const file = new File(Paths.cache, fileName);
    file.create({ overwrite: true });
    file.write(csv);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
};
