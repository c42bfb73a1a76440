import '../testing/mockNativeModules.js';
import { getAuth } from 'firebase/auth';

jest.mock('../App.js', () => ({}));

test('the debug entry point connects to the emulators', () => {
  require('./index.js');
  expect(getAuth().emulatorConfig).toMatchObject({ host: '127.0.0.1', port: 9099 });
});
