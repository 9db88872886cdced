// Usage: npm run check:native
// Checks what can be checked without Xcode or the Android SDK. It compiles no Swift or Kotlin.
import {checkBundle} from './checkBundle';
import {checkAutolinking, checkCodegen} from './checkLinking';
import {checkAndroidProject, checkIosProject} from './checkProjects';

/** Each check throws on failure, and otherwise returns a summary. */
const CHECKS: Record<string, () => string | Promise<string>> = {
  'Android project': checkAndroidProject,
  'iOS project': checkIosProject,
  'Android autolinking': () => checkAutolinking('android'),
  'iOS autolinking': () => checkAutolinking('ios'),
  Codegen: checkCodegen,
  'Android bundle': () => checkBundle('android'),
  'iOS bundle': () => checkBundle('ios'),
};

async function runChecks(): Promise<void> {
  for (const [name, runCheck] of Object.entries(CHECKS)) {
    try {
      console.log(`PASS ${name}: ${await runCheck()}`);
    } catch (error) {
      console.error(`FAIL ${name}:`, error instanceof Error ? error.message : error);
      process.exitCode = 1;
    }
  }
}

runChecks();
