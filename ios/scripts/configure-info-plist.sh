#!/bin/bash
# Xcode build phase: writes the values that come from package.json and .env to the built Info.plist.
set -eo pipefail

cd "$PROJECT_DIR/.."
plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"

version="$("$NODE_BINARY" --print "require('./package.json').version")"
plutil -replace CFBundleShortVersionString -string "$version" "$plist_path"
plutil -replace CFBundleVersion -string "$version" "$plist_path"

# Google's SDK raises an exception unless the reversed iOS client id is a registered URL scheme.
node_arguments=()
if [[ -f .env ]]; then
  node_arguments+=(--env-file=.env)
fi
google_url_scheme="$("$NODE_BINARY" "${node_arguments[@]}" --print \
  "(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID ?? '').split('.').reverse().join('.')")"
if [[ -n "$google_url_scheme" ]]; then
  plutil -replace CFBundleURLTypes -json "[{\"CFBundleURLSchemes\": [\"$google_url_scheme\"]}]" "$plist_path"
fi

# Only debug builds may use cleartext HTTP, to reach Metro and the Firebase emulators.
if [[ "$CONFIGURATION" == Debug ]]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' "$plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string "Connects to the development server." "$plist_path"
fi
