/** A request that a phone would hand to the operating system or to another app. */
export type SystemRequest =
  { kind: 'openUrl'; url: string } | { kind: 'openSettings' } | { kind: 'shareText'; text: string };

declare global {
  interface Window {
    /** Defined by the e2e entry. */
    signInWithToken: (customToken: string) => Promise<string>;
    /** Defined by the Playwright fixture. */
    recordSystemRequest: (request: SystemRequest) => Promise<void>;
  }
}
