export const photosRoutes = <></>;
