/** Regenerates the generated files, and fails if that changed any of them. */
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";

const CLIENT_DIRECTORY = "apps/mobile/lib/api/generated";

function readGeneratedFiles(): Map<string, string> {
  const clientPaths = readdirSync(CLIENT_DIRECTORY, { recursive: true, encoding: "utf8" })
    .filter((fileName) => fileName.endsWith(".ts"))
    .map((fileName) => `${CLIENT_DIRECTORY}/${fileName}`);
  const paths = ["apps/api/openapi.json", "apps/mobile/locales/en.gen.ts", ...clientPaths];
  return new Map(paths.map((path) => [path, readFileSync(path, "utf8")]));
}

const previousFiles = readGeneratedFiles();
execSync("npm run --silent generate:api && npm run --silent generate:locales", {
  stdio: "inherit",
});

for (const [path, content] of readGeneratedFiles()) {
  if (previousFiles.get(path) !== content) {
    console.error(`${path} was out of date and has been regenerated; commit it`);
    process.exitCode = 1;
  }
}
