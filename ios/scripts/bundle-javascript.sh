#!/bin/bash
# Xcode build phase: embeds the bundle of index.js. Debug builds load dev/phone from Metro instead.
set -eo pipefail

export PROJECT_ROOT="$PROJECT_DIR/.."
cd "$PROJECT_ROOT"

if [[ "$CONFIGURATION" == Debug ]]; then
  export SKIP_BUNDLING=1
fi

ENTRY_FILE="$PWD/index.js"
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', { paths: [require.resolve('expo/package.json')] })")"
export ENTRY_FILE CLI_PATH
export BUNDLE_COMMAND=export:embed
export NODE_ARGS=--env-file=ios/bundle.env

"$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
