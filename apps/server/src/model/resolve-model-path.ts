import { resolveModelFile, type ResolveModelFileOptions } from 'node-llama-cpp';

/**
 * Returns the local path of `modelUri`, downloading it first if needed. Rejects after
 * `idleTimeoutMs` without new bytes, because the downloader keeps retrying an unreachable host.
 */
export function resolveModelPath(modelUri: string, idleTimeoutMs: number): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => {
      reject(new Error(`The download made no progress for ${idleTimeoutMs} ms`));
    }, idleTimeoutMs);
    let downloadedByteCount = 0;
    const onProgress: ResolveModelFileOptions['onProgress'] = ({ downloadedSize }) => {
      if (downloadedSize !== downloadedByteCount) {
        downloadedByteCount = downloadedSize;
        timer.refresh();
      }
    };
    resolveModelFile(modelUri, { onProgress })
      .finally(() => clearTimeout(timer))
      .then(resolve, reject);
  });
}
