/** Sets the IANA time zone of the process until the test ends. Defined in jest.environment.js. */
declare function setTimeZone(timeZone: string): void;
