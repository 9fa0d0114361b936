import { render, screen, userEvent } from '@testing-library/react-native';
import type { Role } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../src/App';
import type { InMemoryApi } from '../inMemoryApi/startInMemoryApi';
import { createTestDevice, type TestDeviceOptions } from './testDevice';

export const SCREEN_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

/** Renders the whole app on a fake phone, and returns that phone once the first screen is up. */
export function renderApp(api: InMemoryApi, options?: TestDeviceOptions) {
  return renderDevice(createTestDevice(api, options));
}

/** As renderApp, for a phone whose services the test has prepared. */
export async function renderDevice(device: ReturnType<typeof createTestDevice>) {
  render(
    <SafeAreaProvider initialMetrics={SCREEN_METRICS}>
      <App services={device.services} />
    </SafeAreaProvider>,
  );
  await screen.findAllByText(/./);
  return device;
}

export async function pressControl(role: Role, name: string | RegExp) {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export function openTab(name: string) {
  return pressControl('tab', name);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
