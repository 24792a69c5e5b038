import { writeSync } from 'node:fs';
import { loadLanguageModel } from './model/llama-language-model';
import { readConfig } from './read-config';
import { startServer } from './start-server';

try {
  const config = readConfig(process.env);
  const model = await loadLanguageModel(config.model);
  const server = await startServer(config, model);
  await waitForShutdownSignal();
  await server.close();
  await model.dispose();
} catch (error) {
  // The progress bar of an unfinished download buffers process.stderr, which would lose the message.
  writeSync(process.stderr.fd, `${error instanceof Error ? error.message : error}\n`);
  process.exit(1);
}

function waitForShutdownSignal(): Promise<void> {
  return new Promise((resolve) => {
    // The listeners stay, because npm forwards a signal that the process group already received.
    process.on('SIGTERM', resolve);
    process.on('SIGINT', resolve);
  });
}
