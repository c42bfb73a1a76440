import { startConsole } from './startConsole.jsx';

startConsole({
  firebaseOptions: {
    projectId: import.meta.env.VITE_FIREBASE_PROJECT_ID,
    apiKey: import.meta.env.VITE_FIREBASE_API_KEY,
  },
});
