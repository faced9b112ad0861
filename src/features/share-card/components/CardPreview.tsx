import { useDeferredValue, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ShareCard, type ShareCardProps } from '../cards/ShareCard';
import { CARD_SIZES } from '../domain/cardFormats';

const MIN_HEIGHT = 220;

/** Shows the card at the largest size that fits the remaining space. */
export function CardPreview(props: Omit<ShareCardProps, 'scale'>): ReactElement {
  const { t } = useTranslation('shareCard');
  // The card renders after the frame that shows the selected option.
  const { cardStyle, content, ratio } = useDeferredValue(props);
  const [availableSize, setAvailableSize] = useState({ width: MIN_HEIGHT, height: MIN_HEIGHT });
  const { width, height } = CARD_SIZES[ratio];
  const scale = Math.min(availableSize.width / width, availableSize.height / height);
  return (
    <View
      className="grow items-center justify-center"
      style={{ minHeight: MIN_HEIGHT }}
      onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}
    >
      <View
        accessible
        role="img"
        aria-label={t('preview', {
          name: content.title.text,
          style: t(`style.${cardStyle}`),
          width,
          height,
        })}
        className="absolute overflow-hidden rounded-sm border border-outlineStrong"
      >
        <ShareCard cardStyle={cardStyle} content={content} ratio={ratio} scale={scale} />
      </View>
    </View>
  );
}
