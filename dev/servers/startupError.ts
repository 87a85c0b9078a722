/** A failure that its message explains, so it is printed without a stack trace. */
export class StartupError extends Error {}
