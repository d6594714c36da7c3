#!/bin/sh
# Runs the Expo CLI, which drives Metro here, without Expo's online services.
export EXPO_OFFLINE=1
export EXPO_NO_TELEMETRY=1
# Disables mDNS advertising and the download of the standalone DevTools shell.
export EXPO_UNSTABLE_HEADLESS=1
export EXPO_NO_TYPESCRIPT_SETUP=1
export EXPO_NO_DEPENDENCY_VALIDATION=1
# .env belongs to react-native-config, which reads it during the native build.
export EXPO_NO_DOTENV=1
export EXPO_PUBLIC_FOLDER=dev/preview/public

exec node_modules/.bin/expo "$@"
