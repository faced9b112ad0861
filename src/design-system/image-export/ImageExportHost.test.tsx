import { render } from '@testing-library/react-native';
import { PixelRatio } from 'react-native';

import { ImageExportHost } from './ImageExportHost';

function createRequest() {
  return {
    image: { pixelSize: { width: 1080, height: 1920 }, renderImage: jest.fn(() => null) },
    onMount: jest.fn(),
  };
}

beforeEach(() => jest.useFakeTimers());

test.each([2, 2.625, 3])('an image pixel is a physical pixel at pixel ratio %d', (pixelRatio) => {
  jest.spyOn(PixelRatio, 'get').mockReturnValue(pixelRatio);
  const request = createRequest();

  render(<ImageExportHost request={request} />);

  expect(request.image.renderImage).toHaveBeenCalledWith(1 / pixelRatio);
});

test('the view is reported one frame after it renders', () => {
  const request = createRequest();
  render(<ImageExportHost request={request} />);
  expect(request.onMount).not.toHaveBeenCalled();

  jest.runOnlyPendingTimers();

  expect(request.onMount).toHaveBeenCalledTimes(1);
});
