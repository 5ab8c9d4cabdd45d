import { type ChildProcessWithoutNullStreams, spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";
import { fileURLToPath } from "node:url";

export interface ServerProcess {
  url: string;
  /** Sends SIGTERM and resolves to the exit code. */
  stop(): Promise<number | null>;
}

export function spawnDevEntry(databaseUrl: string): ChildProcessWithoutNullStreams {
  return spawn(process.execPath, ["--import", "tsx", "dev/main.ts"], {
    cwd: fileURLToPath(new URL("..", import.meta.url)),
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: "0", LOG_LEVEL: "info" },
  });
}

/** Runs the dev entry in a process of its own, on a free port. */
export async function startServerProcess(databaseUrl: string): Promise<ServerProcess> {
  const child = spawnDevEntry(databaseUrl);
  child.stderr.pipe(process.stderr);
  const exit = once(child, "exit");
  for await (const line of createInterface(child.stdout)) {
    const { msg, address } = JSON.parse(line);
    if (msg !== "Listening") continue;
    // Unread output would fill the pipe and block the server.
    setImmediate(() => child.stdout.resume());
    return {
      url: `http://127.0.0.1:${address.port}`,
      stop() {
        child.kill("SIGTERM");
        return exit.then(([exitCode]) => exitCode);
      },
    };
  }
  throw new Error("The server exited before it listened");
}
