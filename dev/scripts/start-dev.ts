/** Prepares the development database, then runs the API, the Celery worker and Metro. */
import { spawnSync } from "node:child_process";
import { networkInterfaces } from "node:os";
import { parseArgs } from "node:util";

import { concurrently } from "concurrently";

const POETRY_RUN = "poetry -P apps/api run";

const { values: flags } = parseArgs({
  options: {
    lan: { type: "boolean" },
    "api-only": { type: "boolean" },
    reset: { type: "boolean" },
  },
});

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const lanAddress = addresses.find((address) => address?.family === "IPv4" && !address.internal);
  return (
    lanAddress?.address ?? exitWithMessage("This computer has no IPv4 address on a local network.")
  );
}

const apiPort = process.env.API_PORT ?? "8000";
const metroPort = process.env.METRO_PORT ?? "8081";
const bindHost = process.env.API_HOST ?? (flags.lan ? "0.0.0.0" : "127.0.0.1");
const apiUrl = `http://${bindHost === "0.0.0.0" ? findLanAddress() : bindHost}:${apiPort}`;
process.env.PUBLIC_URL ??= apiUrl;

if (
  spawnSync(`${POETRY_RUN} python -c "import dev.api.app"`, { shell: true })
    .stderr.toString()
    .match(/ModuleNotFoundError|not found|not recognized/)
) {
  exitWithMessage("The server's packages are missing. Run: poetry -P apps/api install");
}
const preparation = spawnSync(
  `${POETRY_RUN} python -m dev.api.prepare ${flags.reset ? "--reset" : ""}`,
  { shell: true, stdio: "inherit" },
);
if (preparation.status !== 0) process.exit(1);

console.log(`API:             ${apiUrl}`);
console.log(`Sign-in codes:   ${apiUrl}/dev`);
const commands = [
  {
    name: "api",
    command: `${POETRY_RUN} gunicorn dev.api.main:app --bind ${bindHost}:${apiPort} --worker-class gevent --reload --graceful-timeout 1 --no-control-socket`,
    env: {},
  },
  {
    name: "worker",
    command: `${POETRY_RUN} celery --quiet --app dev.api.main:celery worker --beat --pool threads --concurrency 4 --schedule .dev-state/beat-${apiPort}`,
    env: {},
  },
];
if (!flags["api-only"]) {
  console.log(`Browser preview: http://localhost:${metroPort}`);
  if (flags.lan) console.log(`Phone:           http://${findLanAddress()}:${metroPort}`);
  commands.push({
    name: "metro",
    command: `npm start -w @gatepost/dev-mobile -- --dev-client --port ${metroPort} ${flags.lan ? "--lan" : "--localhost"}`,
    env: { EXPO_PUBLIC_API_PORT: apiPort },
  });
}

concurrently(commands, {
  killOthersOn: ["failure", "success"],
  prefixColors: ["auto"],
}).result.catch(() => {
  // concurrently has already printed which process failed.
  process.exitCode = 1;
});
