#!/usr/bin/env bash
set -euo pipefail
cd "$(dirname "$0")"

if ! command -v swift >/dev/null; then
  echo 'swift is not on PATH. Install Swift 6.0 or later.' >&2
  exit 1
fi

swift test --disable-swift-testing
# SwiftUI, WatchKit and WatchConnectivity exist only in Apple's SDK, so this checks syntax only.
swiftc -parse watch/*.swift watch/Views/*.swift
