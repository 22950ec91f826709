export const guideRoutes = <></>;
