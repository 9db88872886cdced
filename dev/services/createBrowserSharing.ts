import type {SharedFile, Sharing} from '../../src/services/sharing/types';
import {shareSheet} from '../controls/transferControls';

async function downloadFile({fileName, mimeType, content}: SharedFile): Promise<boolean> {
  if (shareSheet.getValue() === 'failure') {
    throw new Error('Injected share sheet failure');
  }
  if (shareSheet.getValue() === 'dismissed') {
    return false;
  }
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content.slice()], {type: mimeType}));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
  return true;
}

/** A download stands in for the share sheet. */
export function createBrowserSharing(): Sharing {
  return {
    isDismissalReliable: true,
    shareFile: downloadFile,
    shareText: content => downloadFile({fileName: 'shared.txt', mimeType: 'text/plain', content}),
  };
}
