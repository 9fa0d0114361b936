import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { pressButton, SCREEN_METRICS } from '../../../dev/testing/renderApp';
import { ErrorBoundary } from './ErrorBoundary';

function renderFailingScreen() {
  const reportError = jest.fn();
  const fault = { isActive: true };
  function FailingScreen() {
    if (fault.isActive) {
      throw new Error('Render failed');
    }
    return <Text>Recovered</Text>;
  }
  // React logs every error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <ErrorBoundary crashReporter={{ reportError }}>
        <FailingScreen />
      </ErrorBoundary>
    </SafeAreaProvider>,
  );
  consoleError.mockRestore();
  return { reportError, fault };
}

it('reports a render error', () => {
  const { reportError } = renderFailingScreen();
  expect(reportError).toHaveBeenCalledWith(new Error('Render failed'));
});

it('remounts the screens on restart', async () => {
  const { fault } = renderFailingScreen();
  fault.isActive = false;
  await pressButton('Restart Pramble');
  expect(screen.getByText('Recovered')).toBeVisible();
});
