import {ServiceError} from '../serviceError';

const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+|\(native)\)?$/;

// `stack` starts with the message, and a line of that can resemble a frame.
const getStackFrames = ({stack = '', message}: Error) =>
  stack
    .split('\n')
    .filter(line => STACK_FRAME_PATTERN.test(line) && !message.includes(line));

/**
 * Returns an error with only the name, service code and stack frames of
 * `error`. A message or a cause can quote an answer, a name or an address.
 */
export const redactError = (error: unknown) => {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const summary =
    error instanceof ServiceError
      ? `${error.name} (${error.code})`
      : error.name;
  const redactedError = new Error(summary);
  redactedError.stack = [summary, ...getStackFrames(error)].join('\n');
  return redactedError;
};
