export const displayRoutes = [];
