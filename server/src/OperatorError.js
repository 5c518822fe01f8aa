/** An error whose message tells the operator what to do. Commands print it as one line, without a stack. */
export class OperatorError extends Error {
  name = 'OperatorError';
}
