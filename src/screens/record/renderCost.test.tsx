import { act, screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '../../../dev/testing/renderApp';
import { startTestApi } from '../../../dev/testing/testDevice';
import { walkOnDevice } from '../../../dev/testing/walkOnDevice';
import { LiveMap } from '../../components/record/LiveMap';
import { WalkFigures } from '../../components/record/WalkFigures';

async function startWalk() {
  const device = await renderApp(await startTestApi());
  await openTab('Record');
  await pressButton('Start');
  await screen.findByText('Recording');
  await screen.findByText('GPS good');
  // React renders a component once more before it starts skipping a repeated state.
  await act(async () => walkOnDevice(device, [{ seconds: 10 }]));
  return device;
}

/**
 * A component that renders gives its children new props, so the topmost elements with new props
 * identify the components whose own state changed.
 */
function listRenderedComponents(action) {
  const elements = screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Map(elements.map(element => [element, element.props]));
  act(action);
  const hasNewProps = element => element.props !== previousProps.get(element);
  const hasRenderedAncestor = ({ parent }) =>
    parent !== null && (hasNewProps(parent) || hasRenderedAncestor(parent));
  return elements
    .filter(element => hasNewProps(element) && !hasRenderedAncestor(element))
    .map(element => element.parent.type);
}

it('renders only the trail and the figures on a fix', async () => {
  const device = await startWalk();
  const components = listRenderedComponents(() => walkOnDevice(device, [{ seconds: 1 }]));
  expect(components).toEqual([LiveMap, WalkFigures]);
});

it('renders nothing on a fix while the screen is locked', async () => {
  const device = await startWalk();
  await act(async () => device.setLocked(true));
  const components = listRenderedComponents(() => walkOnDevice(device, [{ seconds: 1 }]));
  expect(components).toEqual([]);
});
