// Jest allows a worker 500 ms to exit, and Node 24 can take longer to free its heap.
// `process.exit` skips that step. `beforeExit` fires only when no timer or handle is
// left, so Jest still reports a worker that a test keeps alive.
const isWorkerProcess = process.send !== undefined;
if (isWorkerProcess) {
  process.once('beforeExit', exitCode => process.exit(exitCode));
}
