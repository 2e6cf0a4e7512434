import Bugsnag from '@bugsnag/react-native';
import type { CrashReporter } from '../core/services/device-services';
import NativeCrashReporter from './specs/NativeCrashReporter';

// Bugsnag cannot be stopped, and on iOS it replaces an absent user id with a device id.
const SIGNED_OUT_USER_ID = '';

// Bugsnag attaches a thrown value that is not an Error under the key "non-error parameter".
const REDACTED_KEY_PATTERN =
  '^(.*(token|authorization|password|name)|lat|lng|non-error parameter)$';

async function startClients(userId: string): Promise<boolean> {
  // Bugsnag.start() throws unless the native client is already running.
  if (!(await NativeCrashReporter?.startNativeClient(userId, REDACTED_KEY_PATTERN))) {
    return false;
  }
  Bugsnag.start({ logger: null });
  return true;
}

export function createCrashReporter(): CrashReporter {
  let startResult: Promise<boolean> | undefined;

  function runWhenStarted(operation: () => void): void {
    startResult
      ?.then(isStarted => {
        if (isStarted) operation();
      })
      // A failure of the crash reporter cannot be reported, and must not affect the app.
      .catch(() => undefined);
  }

  return {
    startReporting: userId => {
      startResult ??= startClients(userId);
      runWhenStarted(() => Bugsnag.setUser(userId));
    },
    stopReporting: () => runWhenStarted(() => Bugsnag.setUser(SIGNED_OUT_USER_ID)),
    reportError: error => runWhenStarted(() => Bugsnag.notify(error)),
  };
}
