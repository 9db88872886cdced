import {Platform} from 'react-native';
import Share, {type ShareOptions} from 'react-native-share';
import type {Files} from '../files/types';
import type {Sharing} from './types';

async function openShareSheet(options: ShareOptions): Promise<boolean> {
  // By default a dismissal rejects.
  const {success} = await Share.open({...options, failOnCancel: false});
  return success;
}

export function createSharing(files: Files): Sharing {
  return {
    isDismissalReliable: Platform.OS === 'ios',
    async shareFile({fileName, mimeType, content}) {
      // The file stays until the next launch: Android can resolve before the recipient has read it.
      const path = await files.createTemporaryPath(fileName);
      if (typeof content === 'string') {
        await files.writeText(path, content);
      } else {
        await files.writeBytes(path, content);
      }
      return openShareSheet({url: `file://${path}`, type: mimeType});
    },
    shareText: text => openShareSheet({message: text}),
  };
}
