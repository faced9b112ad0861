import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { createI18n } from '@/i18n/createI18n';

import { AppText } from './AppText';
import { Sheet } from './Sheet';

const i18n = createI18n('en');
const mockModal = { present: jest.fn(), dismiss: jest.fn() };

jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    ...jest.requireActual('@dev/testing/mocks/bottomSheet'),
    BottomSheetModal: function BottomSheetModal({ ref, children }) {
      useImperativeHandle(ref, () => mockModal);
      return children;
    },
  };
});

function Page({ isOpen }) {
  return (
    <I18nextProvider i18n={i18n}>
      <NavigationContainer>
        <Sheet title="Options" isOpen={isOpen} onClose={jest.fn()}>
          <AppText>Content</AppText>
        </Sheet>
      </NavigationContainer>
    </I18nextProvider>
  );
}

function finishOpening() {
  mockModal.dismiss.mockClear();
  fireEvent(screen.getByText('Content'), 'change', 0);
}

test('a sheet that has never opened is not mounted', () => {
  render(<Page isOpen={false} />);

  expect(screen.queryByText('Content')).toBeNull();
});

test('an open sheet stays open when its animation ends', () => {
  render(<Page isOpen />);

  finishOpening();

  expect(mockModal.dismiss).not.toHaveBeenCalled();
});

test('a sheet that is closed while it opens is dismissed when its animation ends', () => {
  render(<Page isOpen />);
  screen.rerender(<Page isOpen={false} />);

  finishOpening();

  expect(mockModal.dismiss).toHaveBeenCalledTimes(1);
});
