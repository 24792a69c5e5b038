import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const SERVER_ARGUMENTS = [
  '--import',
  'tsx',
  fileURLToPath(new URL('../src/main.ts', import.meta.url)),
];

export interface RunningProcess {
  url: string;
  /** Sends SIGTERM, and resolves with the exit code. */
  stop(): Promise<number | null>;
}

/** Runs the production entry point on a free loopback port. */
export async function spawnServer(environment: NodeJS.ProcessEnv): Promise<RunningProcess> {
  const child = spawn(process.execPath, SERVER_ARGUMENTS, {
    env: { PATH: process.env.PATH, PORT: '0', MODEL_THREADS: '1', ...environment },
  });
  const [, port] = await waitForOutput(child, /Listening on port (\d+)/);
  return { url: `http://127.0.0.1:${port}`, stop: () => stopProcess(child) };
}

/** Rejects with the output of `child` if it exits before printing `pattern`. */
export function waitForOutput(child: ChildProcess, pattern: RegExp): Promise<RegExpExecArray> {
  return new Promise((resolve, reject) => {
    let output = '';
    const appendOutput = (chunk: Buffer): void => {
      output += chunk.toString();
      const match = pattern.exec(output);
      if (match) {
        resolve(match);
      }
    };
    child.stdout?.on('data', appendOutput);
    child.stderr?.on('data', appendOutput);
    child.on('error', reject);
    child.on('close', (code) => reject(new Error(`Process exited with code ${code}: ${output}`)));
  });
}

export async function stopProcess(child: ChildProcess): Promise<number | null> {
  if (child.kill('SIGTERM')) {
    await once(child, 'exit');
  }
  return child.exitCode;
}
