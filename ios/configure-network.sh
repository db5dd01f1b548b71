#!/bin/sh
# An Xcode build phase. Debug builds may use plain HTTP on the local network, for Metro and the
# development server. Every other configuration must have a public HTTPS API_URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription -string 'Debug builds connect to the development server.' "$info_plist"
else
  # react-native-config writes the values that it compiled to this header.
  api_url=$(sed -n 's/^#define API_URL  *//p' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h")
  "$NODE_BINARY" "$SRCROOT/../.ci/checkApiUrl.mjs" "$api_url"
fi
