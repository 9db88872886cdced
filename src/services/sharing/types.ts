export type SharedFile = {
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: string | Uint8Array;
};

/** Each method opens the system share sheet, and resolves to false when the user dismisses it. */
export interface Sharing {
  /** False on Android, where most recipients' completed shares also resolve to false. */
  isDismissalReliable: boolean;
  shareFile(file: SharedFile): Promise<boolean>;
  shareText(text: string): Promise<boolean>;
}
