/** Sets the IANA time zone of the test process. Each test file starts in UTC. */
declare function setTimeZone(timeZone: string): void;
