export const agendaRoutes = <></>;
