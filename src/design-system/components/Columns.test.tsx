import { render, screen } from '@testing-library/react-native';
import { View } from 'react-native';

import { Columns } from './Columns';

test.each([5, 8])('%i columns leave a margin for floating-point error', (columnCount) => {
  render(
    <Columns columnCount={columnCount}>
      <View />
    </Columns>,
  );

  const [cell] = screen.toJSON().children;

  expect(columnCount * parseFloat(cell.props.style.width)).toBeLessThan(100);
});
