import { act, screen } from '@testing-library/react-native';

import { renderApp } from '@test/support/render-app';
import { advanceTimeMs, startPlaying } from '@test/support/user-actions';

/**
 * Changes the level, and returns the names of the components at which a render started. A component
 * that renders passes new props objects to its children, while its own props stay the same.
 */
async function findRenderRoots(plugin) {
  const getAllNodes = () => screen.UNSAFE_root.findAll(() => true);
  const previousProps = new Set(getAllNodes().map((node) => node.props));

  plugin.transport.gainLinear = 1.5;
  await advanceTimeMs(500);

  const topmostChangedNodes = getAllNodes().filter(
    (node) => !previousProps.has(node.props) && previousProps.has(node.parent.props),
  );
  return new Set(topmostChangedNodes.map((node) => node.parent.type.name));
}

test('a level update renders only the meter and its numbers', async () => {
  const { plugin } = await renderApp();
  await startPlaying(plugin);

  expect(await findRenderRoots(plugin)).toEqual(new Set(['ChannelArc', 'PeakReadout']));
});

test('a level update renders nothing in the background', async () => {
  const { appState, plugin } = await renderApp();
  await startPlaying(plugin);

  act(() => appState.setState('background'));

  expect(await findRenderRoots(plugin)).toEqual(new Set());
});
