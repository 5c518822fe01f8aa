import { pino } from 'pino';

// An error's message and its other properties can quote a request's values, so they are left out.
function serializeError({ name, code, message, stack }) {
  const frames = stack.replace(message, '').split('\n').slice(1);
  return { name, code, stack: frames.map((frame) => frame.trim()) };
}

/**
 * Creates the JSON logger. Log an error under the key `error`.
 * @param {string} level
 * @param {import('pino').DestinationStream} [destination] Defaults to standard output.
 * @returns {import('pino').Logger}
 */
export function createLogger(level, destination) {
  return pino(
    {
      level,
      base: { pid: process.pid },
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { error: serializeError },
    },
    destination,
  );
}
