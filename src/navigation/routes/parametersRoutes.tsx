export const parametersRoutes = <></>;
