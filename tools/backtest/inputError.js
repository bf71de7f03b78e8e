/** A fault in the user's file or arguments: shown as a message, without a stack. */
export class InputError extends Error {}
