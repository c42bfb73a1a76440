import { readSheets } from './readSheets.js';

self.onmessage = async ({ data: file }) => {
  try {
    self.postMessage({ sheets: await readSheets(file) });
  } catch (error) {
    // A message cannot carry an error's own fields.
    self.postMessage({ userMessage: error.userMessage });
  }
};
