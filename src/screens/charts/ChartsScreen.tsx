export function ChartsScreen(): null {
  return null;
}
