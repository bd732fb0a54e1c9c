/** An error whose message is written for the operator and holds no user data. Only these messages are logged. */
export class OperationalError extends Error {}
