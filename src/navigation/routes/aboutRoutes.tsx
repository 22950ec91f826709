export const aboutRoutes = <></>;
