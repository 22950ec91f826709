/** Calls `computeResult` once for each key. The key defaults to the argument itself. */
export function memoizeFunction<Argument, Result>(
  computeResult: (argument: Argument) => Result,
  getKey: (argument: Argument) => unknown = argument => argument,
): (argument: Argument) => Result {
  const resultsByKey = new Map<unknown, Result>();
  return argument => {
    const key = getKey(argument);
    let result = resultsByKey.get(key);
    if (result === undefined) {
      result = computeResult(argument);
      resultsByKey.set(key, result);
    }
    return result;
  };
}
