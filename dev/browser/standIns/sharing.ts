import type {Sharing} from '../../../src/services/deviceServices';
import {ServiceError} from '../../../src/services/serviceError';

/** Copies text to the clipboard, and downloads files. */
export const sharing: Sharing = {
  shareText: async text => {
    try {
      await navigator.clipboard.writeText(text);
    } catch (cause) {
      throw new ServiceError('aborted', 'Failed to write to the clipboard', {
        reason: 'shareFailed',
        cause,
      });
    }
  },
  shareCsvFile: (fileName, content) => {
    const link = document.createElement('a');
    link.download = fileName;
    link.href = URL.createObjectURL(new Blob([content], {type: 'text/csv'}));
    link.click();
    URL.revokeObjectURL(link.href);
    return Promise.resolve();
  },
  // A page cannot delete its downloads.
  deleteSharedFiles: () => Promise.resolve(),
};
