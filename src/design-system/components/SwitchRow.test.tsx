import { render, screen } from '@testing-library/react-native';

import { SwitchRow } from './SwitchRow';

test('the switch has a native accessibility label', () => {
  render(<SwitchRow label="Show pinyin" value onChange={jest.fn()} />);

  expect(screen.getByLabelText('Show pinyin')).toHaveProp('accessibilityLabel', 'Show pinyin');
});
