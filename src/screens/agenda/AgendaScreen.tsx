export function AgendaScreen(): null {
  return null;
}
