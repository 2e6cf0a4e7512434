// Prints the settings of a phone build: JSON for Gradle, or an xcconfig file for Xcode.
// Usage: main.ts <android|ios> <debug|release>
import { z } from 'zod';
import { buildTargetSchema, formatXcconfig, readBuildSettings } from './build-settings';

try {
  const [platform, buildType] = process.argv.slice(2).map(argument => argument.toLowerCase());
  const target = buildTargetSchema.parse({ platform, buildType });
  const settings = readBuildSettings(process.cwd(), target);
  console.log(target.platform === 'ios' ? formatXcconfig(settings) : JSON.stringify(settings));
} catch (error) {
  if (!(error instanceof Error)) throw error;
  const message = error instanceof z.ZodError ? z.prettifyError(error) : error.message;
  // Xcode lists each line that starts with "error:" as a build error.
  console.error(message.replace(/^/gm, 'error: '));
  process.exitCode = 1;
}
