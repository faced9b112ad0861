import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { AppText } from './AppText';
import { SheetContainer } from './SheetContainer';
import { SheetProvider } from './SheetProvider';

/** The extra View keeps the sheet from being a modal sibling, which only iOS recognises. */
function AndroidPage({ hasSheet }) {
  return (
    <SheetProvider>
      <AppText role="heading">Page</AppText>
      <View>{hasSheet && <SheetContainer />}</View>
    </SheetProvider>
  );
}

test('the page behind a sheet is hidden from VoiceOver', () => {
  render(
    <View>
      <AppText role="heading">Page</AppText>
      <SheetContainer>
        <AppText role="heading">Sheet</AppText>
      </SheetContainer>
    </View>,
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Sheet');
});

test('the page behind a sheet is hidden from TalkBack', () => {
  render(<AndroidPage hasSheet />);

  expect(screen.queryByRole('heading')).toBeNull();
});

test('TalkBack reaches the page again after the sheet is dismissed', () => {
  render(<AndroidPage hasSheet />);

  screen.rerender(<AndroidPage hasSheet={false} />);

  expect(screen.getByRole('heading')).toHaveTextContent('Page');
});
