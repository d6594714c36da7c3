#!/bin/sh
# An Xcode build phase: a debug build may use plain HTTP on the local network; a release may not.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  info_plist="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool true "$info_plist"
  plutil -replace NSLocalNetworkUsageDescription \
    -string 'This debug build connects to Metro and the development server.' "$info_plist"
  exit
fi

# The app validates API_URL at launch. This reports the same fault before a release ships.
cd "$SRCROOT/.."
env_file="${ENVFILE:-.env}"
if ! grep -Eq "^(export +)?API_URL *= *[\"']?https://" "$env_file"; then
  echo "error: A release build needs an https API_URL in $env_file" >&2
  exit 1
fi
