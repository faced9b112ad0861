import {
  AccessoryWidgetBackground,
  Gauge,
  HStack,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
  strokeBorder,
  tint,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LayoutProps } from './iosLayoutProps';
import type { WidgetContent } from '../../widgetTypes';

type FontOptions = Parameters<typeof font>[0];

/**
 * The layout of each widget in each family. Babel serialises this function for the widget
 * extension, so it can use only its arguments, its inner functions and @expo/ui.
 */
export function IosWidget(
  props: LayoutProps<WidgetContent>,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  // WidgetKit renders its placeholder with empty props.
  if (!props.colors) return <Spacer modifiers={[containerBackground('clear', 'widget')]} />;

  const colors = props.colors[environment.colorScheme === 'dark' ? 'dark' : 'light'];
  const family = environment.widgetFamily;

  function renderText(
    text: string,
    fontOptions: FontOptions,
    color: string,
    lineCount: number,
  ): ReactElement | null {
    if (text === '') return null;
    return (
      <Text
        modifiers={[
          font(fontOptions),
          foregroundStyle(color),
          lineLimit(lineCount),
          minimumScaleFactor(0.8),
        ]}
      >
        {text}
      </Text>
    );
  }

  function renderCharacters(size: number): ReactElement | null {
    return renderText(props.characters, { family: props.fontName, size }, colors.glyph, 1);
  }

  function renderTitle(): ReactElement | null {
    return renderText(props.title, { size: 12, weight: 'medium' }, colors.accent, 1);
  }

  function renderHeadline(size: number): ReactElement | null {
    return renderText(
      props.headline,
      { size, weight: 'bold', design: 'serif' },
      colors.foreground,
      1,
    );
  }

  function renderTextColumn(): ReactElement {
    const hasProgress = props.progress !== undefined;
    return (
      <VStack alignment="leading" spacing={3}>
        {renderTitle()}
        {renderHeadline(hasProgress ? 36 : 20)}
        {renderText(props.body, { size: 13 }, colors.muted, 5)}
        <Spacer minLength={0} />
        {hasProgress && <ProgressView value={props.progress} modifiers={[tint(colors.accent)]} />}
        {renderText(props.caption, { size: 12 }, colors.muted, 1)}
      </VStack>
    );
  }

  function renderSmallSurname(): ReactElement {
    return (
      <VStack alignment="leading" spacing={0}>
        {renderTitle()}
        <Spacer minLength={0} />
        {renderCharacters(50)}
        <Spacer minLength={0} />
        {renderHeadline(17)}
        {renderText(props.caption, { size: 12 }, colors.muted, 1)}
      </VStack>
    );
  }

  function renderMediumSurname(): ReactElement {
    const border = strokeBorder({
      content: colors.outline,
      shape: 'roundedRectangle',
      cornerRadius: 10,
    });
    return (
      <HStack spacing={14}>
        <ZStack modifiers={[frame({ width: 108, height: 108 }), border]}>
          {renderCharacters(props.characters.length > 1 ? 46 : 72)}
        </ZStack>
        {renderTextColumn()}
      </HStack>
    );
  }

  function renderCircular(): ReactElement {
    const size = props.badge.length > 1 ? 18 : 30;
    return (
      <ZStack>
        {props.progress === undefined ? (
          <AccessoryWidgetBackground />
        ) : (
          <Gauge value={props.progress} modifiers={[gaugeStyle('circularCapacity')]} />
        )}
        {renderText(props.badge, { size, weight: 'medium' }, 'primary', 1)}
      </ZStack>
    );
  }

  function renderRectangular(): ReactElement {
    return (
      <VStack alignment="leading" spacing={1}>
        {renderText(props.summary, { size: 16, weight: 'semibold' }, 'primary', 1)}
        {renderText(props.caption || props.body, { size: 13 }, 'primary', 2)}
        {props.progress !== undefined && <ProgressView value={props.progress} />}
      </VStack>
    );
  }

  function renderFamily(): ReactElement {
    if (family === 'accessoryInline') return <Text>{props.summary}</Text>;
    if (family === 'accessoryCircular') return renderCircular();
    if (family === 'accessoryRectangular') return renderRectangular();
    if (props.characters === '') return renderTextColumn();
    return family === 'systemSmall' ? renderSmallSurname() : renderMediumSurname();
  }

  const isOnLockScreen = family.startsWith('accessory');
  const alignment = family === 'accessoryCircular' ? 'center' : 'leading';
  const modifiers = [frame({ maxWidth: Infinity, maxHeight: Infinity, alignment })];
  // iOS 16 has neither content margins nor container backgrounds.
  if (!isOnLockScreen && !environment.widgetContentMargins) {
    modifiers.push(padding({ all: 16 }), background(colors.background));
  }
  modifiers.push(
    containerBackground(isOnLockScreen ? 'clear' : colors.background, 'widget'),
    // Dynamic Type would scale only the custom font, and truncate a compound surname.
    dynamicTypeSize('large'),
    widgetURL(props.url),
    accessibilityElement('ignore'),
    accessibilityLabel(props.accessibilityLabel),
  );
  return <ZStack modifiers={modifiers}>{renderFamily()}</ZStack>;
}
