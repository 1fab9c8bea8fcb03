/** Runs asynchronous tasks one at a time, in submission order. */
export class SerialQueue {
  private lastTask: Promise<unknown> = Promise.resolve();

  runTask<T>(task: () => Promise<T>): Promise<T> {
    const result = this.lastTask.then(task, task);
    this.lastTask = result;
    return result;
  }
}
