import '../testing/mockNativeModules.js';
import { getAuth } from 'firebase/auth';
import { AppRegistry } from 'react-native';

jest.mock('../App.js', () => ({ App: 'App' }));

test('the debug entry point connects to the emulators', () => {
  const registerComponent = jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation(() => {});
  require('./index.js');
  const [, getRootComponent] = registerComponent.mock.lastCall;
  // Firebase starts at the first use of the api.
  getRootComponent()().props.services.api.generateId();
  expect(getAuth().emulatorConfig).toMatchObject({ host: '127.0.0.1', port: 9099 });
});
