#!/bin/sh
# Metro and the Firebase emulators serve plain HTTP, which a release build must refuse.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity -json '{"NSAllowsLocalNetworking": true}' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
