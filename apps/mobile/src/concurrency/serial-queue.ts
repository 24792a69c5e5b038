/** Runs asynchronous tasks one at a time, in the order of submission. */
export class SerialQueue {
  private tail: Promise<unknown> = Promise.resolve();

  enqueueTask<Result>(task: () => Result | Promise<Result>): Promise<Result> {
    const result = this.tail.then(task);
    // The caller handles a rejection through `result`; later tasks still run.
    this.tail = result.catch(() => undefined);
    return result;
  }
}
