/** Why the pickup cannot be detected. */
export type LocationProblem = 'denied' | 'blocked' | 'unavailable' | 'outsideIndia';
