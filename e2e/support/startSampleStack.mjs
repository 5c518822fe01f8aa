import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/runScript.mjs';
import { startStack } from './startStack.mjs';

export default function startSampleStack() {
  return startStack(path.join(ROOT_DIRECTORY, 'dev/sample-data'));
}
