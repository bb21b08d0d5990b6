/** Starts the development stack: `tsx scripts/dev.ts <browser|phone|server> [--reset]`. */
import { spawnSync } from "node:child_process";
import { existsSync } from "node:fs";
import { networkInterfaces, tmpdir } from "node:os";
import path from "node:path";

import concurrently from "concurrently";

const [target, ...prepareArguments] = process.argv.slice(2);
const apiPort = Number(process.env.BASE_PORT ?? 8000);
const simulatorPort = apiPort + 1;
const expoPort = apiPort + 81;
const python = ".venv/bin/python";

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

function findLanAddress(): string {
  const addresses = Object.values(networkInterfaces()).flat();
  const address = addresses.find((item) => item?.family === "IPv4" && !item.internal);
  return address?.address ?? exitWithError("dev:phone requires a LAN address.");
}

if (!existsSync(path.join("server", python))) {
  exitWithError("The server's packages are required: run `poetry -C server install`.");
}
const preparation = spawnSync(python, ["-m", "dev.prepare", ...prepareArguments], {
  cwd: "server",
  stdio: "inherit",
});
if (preparation.status !== 0) process.exit(1);

const apiHost = target === "phone" ? findLanAddress() : "127.0.0.1";
const apiUrl = `http://${apiHost}:${apiPort}`;
const simulatorUrl = `http://127.0.0.1:${simulatorPort}`;
// A request that reuses a connection as it closes fails, which the default 2 s keep-alive makes common.
const gunicorn = `${python} -m gunicorn --keep-alive 600 --worker-class gevent --graceful-timeout 1 --log-level warning --no-control-socket`;
const celery = `${python} -m celery --quiet --app dev.entry:celery`;
const beatSchedulePath = path.join(tmpdir(), `navo-beat-${apiPort}`);
const apiBindHost = target === "phone" ? "0.0.0.0" : "127.0.0.1";

const serverCommands = Object.entries({
  api: `${gunicorn} --bind ${apiBindHost}:${apiPort} dev.entry:app`,
  simulator: `${gunicorn} --bind 127.0.0.1:${simulatorPort} "dev.simulator.app:create_simulator()"`,
  mail: `${python} -m dev.simulator.mail`,
  worker: `${celery} worker --pool threads --concurrency 8 --loglevel warning`,
  scheduler: `${celery} beat --schedule ${beatSchedulePath} --loglevel warning`,
}).map(([name, command]) => ({ name, command, cwd: "server" }));

const expoCommand = {
  name: "expo",
  command: `expo start --port ${expoPort} ${target === "phone" ? "--dev-client" : "--localhost"}`,
  cwd: target === "phone" ? "mobile" : "mobile/dev",
  env: {
    EXPO_PUBLIC_API_URL: apiUrl,
    EXPO_PUBLIC_TERMS_URL: "https://example.com/terms",
    EXPO_PUBLIC_PRIVACY_URL: "https://example.com/privacy",
    EXPO_OFFLINE: "1",
  },
};

if (target === "browser") console.log(`App        http://localhost:${expoPort}`);
if (target === "phone") console.log(`App        http://${apiHost}:${expoPort}`);
console.log(`API        ${apiUrl}`);
console.log(`Simulator  ${simulatorUrl}`);
console.log("Sign in as 90 123 4567, or any mobile number. The simulator's page shows the code.");

const commands = target === "server" ? serverCommands : [...serverCommands, expoCommand];
concurrently(commands, { killOthersOn: ["failure", "success"] }).result.catch(() => {
  process.exitCode = 1;
});
