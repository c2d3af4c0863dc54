import type { FileSharingService } from '@/services/device/fileSharing';

/** Downloads the file instead of opening a share sheet. */
export const browserFileSharing: FileSharingService = {
  shareCsv(fileName, csv) {
    const link = document.createElement('a');
    link.href = `data:text/csv;charset=utf-8,${encodeURIComponent(csv)}`;
    link.download = fileName;
    link.click();
    return Promise.resolve();
  },
};
