export const nutritionRoutes = <></>;
