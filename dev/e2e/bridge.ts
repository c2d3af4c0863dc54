/** A request that a phone would hand to the operating system or to another app. */
export type SystemRequest =
  { kind: 'openUrl'; url: string } | { kind: 'openSettings' } | { kind: 'shareText'; text: string };

/** Leaves every new read and operation pending, or fails it. */
export interface BackendFault {
  kind: 'pending' | 'error';
  /** Collections whose documents still load by id, and operations that still run. */
  exemptNames: string[];
}

declare global {
  interface Window {
    /** Defined by the e2e entry. */
    signInWithToken: (customToken: string) => Promise<string>;
    /** Set by a test. */
    backendFault?: BackendFault;
    /** Defined by the Playwright fixture. */
    recordSystemRequest: (request: SystemRequest) => Promise<void>;
  }
}
