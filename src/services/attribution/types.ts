export interface Attribution {
  /** Reports the campaign that led to this install. Call it only after tracking consent. */
  start(): Promise<void>;
}
