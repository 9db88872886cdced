export interface Permissions {
  /** True on iOS. Android has no tracking prompt, so the app asks with its own buttons. */
  hasSystemTrackingPrompt: boolean;
  isMicrophoneGranted(): Promise<boolean>;
  /** Shows the system prompt if the user has not answered it. Resolves to true when granted. */
  requestMicrophone(): Promise<boolean>;
  /** Resolves to true when the system allows tracking, which it always does on Android. */
  requestTracking(): Promise<boolean>;
  openSettings(): Promise<void>;
}
