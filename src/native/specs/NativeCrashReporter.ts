// React Native's codegen reads only files named Native*.ts that export an interface named Spec.
import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Starts Bugsnag's native client, which discards every event whose user id is empty.
   * Resolves false, without starting it, when the build has no API key.
   */
  startNativeClient(userId: string, redactedKeyPattern: string): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('CrashReporter');
