#!/bin/sh
# Builds the browser preview as a static site in build/preview.
set -eu

output_directory=build/preview
mkdir -p "$output_directory"

scripts/expo.sh export:embed --platform web --entry-file dev/preview/index.tsx \
  --dev false --minify false \
  --bundle-output "$output_directory/index.js" --assets-dest "$output_directory"
cp dev/preview/public/preview.css "$output_directory"
sed 's#src="[^"]*"#src="/index.js"#' dev/preview/public/preview.html >"$output_directory/index.html"
