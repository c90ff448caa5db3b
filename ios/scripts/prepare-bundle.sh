#!/bin/sh
# Xcode build phase that applies the build's configuration to the app bundle before it is signed.
set -e

firebase_config="$SRCROOT/Jukepin/GoogleService-Info.plist"
bundled_firebase_config="$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/GoogleService-Info.plist"
info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

# A Copy Bundle Resources entry would fail the build when the file is absent.
if [ -f "$firebase_config" ]; then
  cp "$firebase_config" "$bundled_firebase_config"
else
  rm -f "$bundled_firebase_config"
fi

# Only debug builds may reach Metro and the development API over http.
if [ "$CONFIGURATION" != Debug ]; then
  /usr/libexec/PlistBuddy -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' "$info_plist"
fi
