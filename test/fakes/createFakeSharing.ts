import type {SharedFile, Sharing} from '../../src/services/sharing/types';

export type FakeSharing = Sharing & {
  /** What the share sheet has offered, oldest first. */
  sharedFiles: SharedFile[];
  sharedTexts: string[];
  outcome: 'shared' | 'dismissed' | 'failure';
};

export function createFakeSharing(): FakeSharing {
  async function recordOffer<Item>(offers: Item[], item: Item) {
    if (sharing.outcome === 'failure') {
      throw new Error('Injected share sheet failure');
    }
    offers.push(item);
    return sharing.outcome === 'shared';
  }

  const sharing: FakeSharing = {
    sharedFiles: [],
    sharedTexts: [],
    outcome: 'shared',
    isDismissalReliable: true,
    shareFile: file => recordOffer(sharing.sharedFiles, file),
    shareText: text => recordOffer(sharing.sharedTexts, text),
  };
  return sharing;
}
