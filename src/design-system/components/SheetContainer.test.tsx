import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { AppText } from './AppText';
import { SheetContainer } from './SheetContainer';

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
