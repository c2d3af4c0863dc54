export const CONTROL_HEADER = 'X-Test-Control';

export type CrashPoint = 'beforeCommit' | 'beforeTaskIsScheduled' | 'duringGatewayCall' | 'beforeResponse';

/** Sent with each request, as JSON. */
export interface ProcessControl {
  time: number;
  /** Where the process receives SIGKILL. */
  crashPoint?: CrashPoint;
}
