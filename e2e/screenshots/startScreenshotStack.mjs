import { selectDataDirectory } from '../../scripts/dataDirectory.mjs';
import { startStack } from '../support/startStack.mjs';

export default async function startScreenshotStack() {
  return startStack(await selectDataDirectory());
}
