import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CenteredHeading } from './CenteredHeading';
import { CharacterCell } from './CharacterCell';
import { PracticeGrid } from './PracticeGrid';

const ILLUSTRATION_SIZE = 112;

interface StateMessageProps {
  /** One decorative character, shown on a practice grid. */
  character?: string;
  title: string;
  message: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

/** An empty, error or permission state. Put it in a `ScrollContent`, so that large text scrolls. */
export function StateMessage({
  character,
  title,
  message,
  children,
}: StateMessageProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-5 px-4 py-8">
      {character !== undefined && (
        <View aria-hidden>
          <PracticeGrid size={ILLUSTRATION_SIZE}>
            <CharacterCell
              character={character}
              size={ILLUSTRATION_SIZE}
              color="foregroundSubtle"
            />
          </PracticeGrid>
        </View>
      )}
      <CenteredHeading title={title} message={message} className="w-full max-w-sm gap-2" />
      <View className="max-w-full gap-2">{children}</View>
    </View>
  );
}
