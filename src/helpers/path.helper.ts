export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getBaseName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Replaces Windows path separators with `/`. */
export function normalizeSeparators(path: string): string {
  return path.replaceAll('\\', '/');
}
