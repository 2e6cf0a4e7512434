#!/bin/sh
# An Xcode build phase. Fails the build when a setting is missing or BuildSettings.xcconfig is stale.
set -e

cd "$SRCROOT/.."
expected_settings=$("$NODE_BINARY" --import tsx scripts/build-settings/main.ts ios "$CONFIGURATION")

if [ "$expected_settings" != "$(cat ios/BuildSettings.xcconfig)" ]; then
  echo "error: .env.app or the version in package.json has changed. Run pod install again." >&2
  exit 1
fi
