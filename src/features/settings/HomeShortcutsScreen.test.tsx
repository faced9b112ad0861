import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '@dev/testing/renderApp';

async function pressShortcutButton(name) {
  const { user } = await renderApp({
    path: 'settings/shortcuts',
    settings: { shortcuts: ['recite', 'stats', 'naming'] },
  });
  await user.press(screen.getByRole('button', { name }));
  return user;
}

test.each([
  ['Move Stats up', ['Stats', 'Recite', 'Naming']],
  ['Move Stats down', ['Recite', 'Naming', 'Stats']],
  ['Move Recite up', ['Recite', 'Stats', 'Naming']],
  ['Remove Stats', ['Recite', 'Naming']],
  ['Add Academy', ['Recite', 'Stats', 'Naming', 'Academy']],
  ['Restore the default', ['Recite', 'Academy', 'Stats', 'Handwriting', 'Naming', 'Browse']],
])('after "%s" Home shows %j', async (buttonName, expectedLabels) => {
  const user = await pressShortcutButton(buttonName);

  await user.press(screen.getByRole('button', { name: 'Back' }));

  const tiles = screen.getAllByRole('button', {
    name: /^(Recite|Academy|Stats|Handwriting|Naming|Browse)$/,
  });
  expect(tiles.map((tile) => tile.props.accessibilityLabel)).toEqual(expectedLabels);
});

test.each([
  ['Move Stats up', 'Stats moved to position 1'],
  ['Remove Stats', 'Stats removed from Home'],
  ['Add Academy', 'Academy added to Home'],
])('"%s" announces "%s"', async (buttonName, expectedMessage) => {
  await pressShortcutButton(buttonName);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedMessage);
});
