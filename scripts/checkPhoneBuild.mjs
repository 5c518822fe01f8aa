// Checks the native configuration and the bundles of both platforms. It needs no native SDK.
import { OperatorError } from '../server/src/OperatorError.js';
import { introspectNativeFiles, listBundleSources, readLibraryManifests } from './phoneBuild/expoCli.mjs';
import { listAndroidViolations, listBundleViolations, listIosViolations } from './phoneBuild/violations.mjs';
import { runScript } from './runScript.mjs';

function assertNoViolations(violations) {
  if (violations.length > 0) {
    throw new OperatorError(violations.join('\n'));
  }
}

await runScript(async () => {
  const { manifest, infoPlist, entitlements } = introspectNativeFiles();
  assertNoViolations([
    ...listAndroidViolations(manifest, await readLibraryManifests()),
    ...listIosViolations(infoPlist, entitlements),
  ]);
  console.log('The manifest, Info.plist and entitlements hold only the expected entries.');

  for (const platform of ['ios', 'android']) {
    const sources = listBundleSources(platform);
    assertNoViolations(listBundleViolations(platform, sources));
    console.log(`None of the ${platform} bundle's ${sources.length} sources is in dev/, test/ or server/.`);
  }
});
