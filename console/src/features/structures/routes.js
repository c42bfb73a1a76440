const loadStructureForm = async () =>
  (await import('./pages/StructureFormPage.jsx')).StructureFormPage;

export const structureRoutes = [
  {
    path: 'structures',
    loadPage: async () => (await import('./pages/StructuresPage.jsx')).StructuresPage,
  },
  { path: 'structures/new', loadPage: loadStructureForm },
  { path: 'structures/:structureId', loadPage: loadStructureForm },
].map((route) => ({ area: 'club', ...route }));
