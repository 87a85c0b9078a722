#!/bin/sh
# Google Sign-In terminates the app when its URL scheme is missing or wrong.
set -eu

plist_path="$SRCROOT/Pitcard/GoogleService-Info.plist"

exit_with_error() {
  echo "error: $1 See docs/deployment.md." >&2
  exit 1
}

if [ ! -f "$plist_path" ]; then
  exit_with_error "$plist_path is missing."
fi

if ! expected_scheme=$(/usr/libexec/PlistBuddy -c "Print :REVERSED_CLIENT_ID" "$plist_path"); then
  exit_with_error "$plist_path has no REVERSED_CLIENT_ID. Enable Google sign-in and download it again."
fi

if [ "${GOOGLE_REVERSED_CLIENT_ID:-}" != "$expected_scheme" ]; then
  exit_with_error "Set GOOGLE_REVERSED_CLIENT_ID to $expected_scheme in ios/Team.xcconfig."
fi
