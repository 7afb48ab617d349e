import { screen } from '@testing-library/react-native';
import { launchApp, openTab } from '../test-support/app';

// What a release build without an HTTPS address gets; src/api's tests show that it does.
jest.mock('../src/api/assistantClient', () => ({ assistantClient: null }));

test('without a relay, the assistant says that it is not set up', async () => {
  await launchApp();
  await openTab('Assistant');
  expect(
    screen.getByText('The assistant is not set up in this build'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Message')).toBeDisabled();
});
