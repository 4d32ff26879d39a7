#!/usr/bin/env bash
# Runs the steps of the native builds that need neither the Android SDK nor Xcode.
set -euo pipefail
cd "$(dirname "$0")/.."

output_directory=build/native
rm -rf "$output_directory"
mkdir -p "$output_directory"

case "$(uname)" in
  Darwin) hermes_compiler=node_modules/hermes-compiler/hermesc/osx-bin/hermesc ;;
  *) hermes_compiler=node_modules/hermes-compiler/hermesc/linux64-bin/hermesc ;;
esac

echo 'Checking autolinking'
npx react-native config >"$output_directory/config.json"

for platform in android ios; do
  echo "Generating the native interfaces for $platform"
  node node_modules/react-native/scripts/generate-codegen-artifacts.js \
    --path . --targetPlatform "$platform" --outputPath "$output_directory/codegen-$platform" \
    >"$output_directory/codegen-$platform.log"

  echo "Compiling the release bundle for $platform"
  bundle_path=$output_directory/$platform.bundle
  npx react-native bundle --platform "$platform" --dev false --minify false \
    --entry-file index.js --bundle-output "$bundle_path" --assets-dest "$output_directory/assets"
  "$hermes_compiler" -O -w -emit-binary -out "$bundle_path.hbc" "$bundle_path"
done
