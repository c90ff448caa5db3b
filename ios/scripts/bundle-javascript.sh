#!/bin/bash
# Xcode build phase that embeds the Hermes bundle. Debug builds load it from Metro instead.
set -e

source "$SRCROOT/.xcode.env"
if [ -f "$SRCROOT/.xcode.env.local" ]; then
  source "$SRCROOT/.xcode.env.local"
fi

export PROJECT_ROOT="$SRCROOT/.."
export ENTRY_FILE="$PROJECT_ROOT/index.js"
export BUNDLE_COMMAND=export:embed
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")"
export CLI_PATH

if [ "$CONFIGURATION" = Debug ]; then
  export SKIP_BUNDLING=1
else
  "$NODE_BINARY" "$PROJECT_ROOT/scripts/check-release-config.js" ios
fi

"$PROJECT_ROOT/node_modules/react-native/scripts/react-native-xcode.sh"
