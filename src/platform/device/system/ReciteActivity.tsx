import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  dynamicTypeSize,
  font,
  foregroundStyle,
  kerning,
  padding,
  tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { LayoutProps } from './iosLayoutProps';
import type { LiveActivityContent } from '../../widgetTypes';

/** The Live Activity of Recite. Like `IosWidget`, it is serialised for the widget extension. */
export function ReciteActivity(
  props: LayoutProps<LiveActivityContent>,
  environment: LiveActivityEnvironment,
): LiveActivityLayout {
  'widget';
  const colors = props.colors[environment.colorScheme === 'dark' ? 'dark' : 'light'];

  function renderLabel(text: string, color: string): ReactElement {
    return (
      <Text modifiers={[font({ size: 13, weight: 'medium' }), foregroundStyle(color)]}>{text}</Text>
    );
  }

  function renderStateIcon(): ReactElement {
    return (
      <Image
        systemName={props.isPlaying ? 'waveform' : 'pause.fill'}
        size={14}
        color={colors.accent}
      />
    );
  }

  function renderTitle(): ReactElement {
    return (
      <HStack spacing={6}>
        {renderStateIcon()}
        {renderLabel(props.title, colors.accent)}
      </HStack>
    );
  }

  function renderLine(): ReactElement {
    return (
      <VStack spacing={4}>
        {props.reading !== '' && renderLabel(props.reading, colors.muted)}
        <Text
          modifiers={[
            font({ family: props.fontName, size: 34 }),
            kerning(8),
            foregroundStyle(colors.glyph),
            // Dynamic Type would scale the custom font beyond the maximum height of the activity.
            dynamicTypeSize('large'),
          ]}
        >
          {props.characters}
        </Text>
        <ProgressView value={props.progress} modifiers={[tint(colors.accent)]} />
      </VStack>
    );
  }

  const banner = (
    <VStack
      spacing={6}
      modifiers={[padding({ all: 16 }), activityBackgroundTint(colors.background)]}
    >
      <HStack>
        {renderTitle()}
        <Spacer />
        {renderLabel(environment.isStale ? props.staleMessage : props.position, colors.muted)}
      </HStack>
      {!environment.isStale && renderLine()}
    </VStack>
  );

  if (environment.isStale) {
    return {
      banner,
      compactLeading: renderStateIcon(),
      minimal: renderStateIcon(),
      expandedLeading: renderTitle(),
      expandedBottom: renderLabel(props.staleMessage, colors.muted),
    };
  }
  return {
    banner,
    compactLeading: renderLabel(props.characters, colors.foreground),
    compactTrailing: renderLabel(props.shortPosition, colors.accent),
    minimal: renderStateIcon(),
    expandedLeading: renderTitle(),
    expandedTrailing: renderLabel(props.shortPosition, colors.muted),
    expandedBottom: renderLine(),
  };
}
