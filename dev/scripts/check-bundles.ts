/** Fails if a production bundle is too large, or contains development or browser code. */
import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";

const EXPORT_DIRECTORY = "apps/mobile/dist";
const MAX_BUNDLE_BYTES = 8_000_000;
// Source paths start at the repository root.
const FORBIDDEN_SOURCE = /^\/(dev|e2e|apps\/mobile\/testing)\/|\/node_modules\/react-native-web\//;

interface ExportMetadata {
  fileMetadata: Record<"ios" | "android", { bundle: string }>;
}

const { fileMetadata } = JSON.parse(
  readFileSync(`${EXPORT_DIRECTORY}/metadata.json`, "utf8"),
) as ExportMetadata;

for (const platform of ["ios", "android"] as const) {
  const bundlePath = `${EXPORT_DIRECTORY}/${fileMetadata[platform].bundle}`;
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")) as {
    sources: string[];
  };
  const byteCount = statSync(bundlePath).size;
  assert(
    sources.includes("/apps/mobile/app/_layout.tsx"),
    `platform=${platform} lacks the app's routes`,
  );
  assert.deepEqual(
    sources.filter((source) => FORBIDDEN_SOURCE.test(source)),
    [],
  );
  assert(
    byteCount < MAX_BUNDLE_BYTES,
    `platform=${platform} has ${byteCount} bytes; expected under ${MAX_BUNDLE_BYTES}`,
  );
  console.log(
    `${platform}: ${(byteCount / 1e6).toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}
