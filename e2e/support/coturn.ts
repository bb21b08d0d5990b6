import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync, rmSync } from "node:fs";
import { connect } from "node:net";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect } from "@playwright/test";
import which from "which";

import { API_URL } from "./stack";

// Both as in server/dev/settings.py.
const TURN_PORT = Number(new URL(API_URL).port) + 3;
const TURN_SECRET = "development-turn-secret";

export const HAS_COTURN = which.sync("turnserver", { nothrow: true }) !== null;

/** Starts coturn on loopback, where it also relays. Resolves with a function that stops it. */
export async function startCoturn(): Promise<() => Promise<void>> {
  const directory = mkdtempSync(path.join(tmpdir(), "navo-coturn-"));
  const options = [
    "-n",
    "--listening-ip=127.0.0.1",
    "--relay-ip=127.0.0.1",
    `--listening-port=${TURN_PORT}`,
    "--allow-loopback-peers",
    "--denied-peer-ip=0.0.0.0-255.255.255.255",
    "--allowed-peer-ip=127.0.0.1",
    "--use-auth-secret",
    `--static-auth-secret=${TURN_SECRET}`,
    "--realm=navo",
    "--no-cli",
    "--no-tls",
    "--no-dtls",
    "--log-file=stdout",
    `--pidfile=${directory}/pid`,
    `--userdb=${directory}/users`,
  ];
  const server = spawn("turnserver", options, { stdio: "ignore" });
  await expect(async () => {
    const socket = connect(TURN_PORT, "127.0.0.1");
    await once(socket, "connect");
    socket.destroy();
  }).toPass({ timeout: 10_000 });
  return async () => {
    server.kill();
    await once(server, "exit");
    rmSync(directory, { recursive: true });
  };
}
