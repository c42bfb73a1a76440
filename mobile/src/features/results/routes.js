export const resultRoutes = [];
