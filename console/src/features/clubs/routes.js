export const clubRoutes = [];
