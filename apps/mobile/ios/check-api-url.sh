#!/bin/sh
# Xcode build phase: stops a release build that could not reach the server.
set -eu

if [ "$CONFIGURATION" = "Debug" ]; then
  exit 0
fi

# react-native-config writes this header from the values that it compiles into the app.
api_url=$(sed -n 's/^#define API_URL  *//p' "$BUILD_DIR/GeneratedInfoPlistDotEnv.h")

if ! printf '%s\n' "$api_url" | grep -Eq '^https://[^[:space:]/?#]+[^[:space:]?#]*$'; then
  echo "error: API_URL must be an https:// URL in a release build, got \"$api_url\"." \
    "Set it in apps/mobile/.env." >&2
  exit 1
fi
