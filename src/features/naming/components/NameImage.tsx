import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';

import { getChineseText } from '@/catalog/localizedText';
import { AppText } from '@/design-system/components/AppText';
import { CharacterCell } from '@/design-system/components/CharacterCell';
import { PracticeGrid } from '@/design-system/components/PracticeGrid';
import { Seal } from '@/design-system/components/Seal';
import { ThemeContext } from '@/design-system/theme/ThemeContext';
import { resolveColors } from '@/design-system/tokens/colors';
import { useReadingPreferences } from '@/user-data/readingPreferences';

import { CitedLine } from './CitedLine';
import { formatAttribution, formatFullName, formatReading } from '../domain/nameText';
import type { Citation, FullName } from '../domain/types';

export const NAME_IMAGE_SIZE = { width: 1080, height: 1350 };

const COLORS = resolveColors('light', 'red');
const CONTENT_WIDTH = 880;
const MAX_CELL_SIZE = 340;
const CELL_GAP = 20;
const MAX_LINE_FONT_SIZE = 46;

/** Keeps the cited line on one row, with a margin of one character. */
function computeLineFontSize({ line }: Citation): number {
  return Math.min(MAX_LINE_FONT_SIZE, CONTENT_WIDTH / (line.hans.length + 1));
}

interface NameImageProps {
  name: FullName;
  /** Points for each image pixel. Each length in this file is in image pixels. */
  scale: number;
}

/** The shared image. It follows the script and reading mode, but not the theme or text scale. */
export function NameImage({ name, scale }: NameImageProps): ReactElement {
  const { i18n } = useTranslation();
  const preferences = useReadingPreferences();
  const { mode, script } = preferences;
  const { meaning, citation } = name.givenName;
  const characters = [...formatFullName(name, script)];
  const reading = formatReading(name, preferences);
  const cellSize = Math.min(MAX_CELL_SIZE, CONTENT_WIDTH / characters.length - CELL_GAP);

  const createTextStyle = (fontSize: number): TextStyle => ({
    fontSize: fontSize * scale,
    lineHeight: fontSize * 1.5 * scale,
    textAlign: 'center',
  });

  return (
    <ThemeContext value={{ scheme: 'light', colors: COLORS, textScale: 1, script }}>
      <View
        style={{
          width: NAME_IMAGE_SIZE.width * scale,
          height: NAME_IMAGE_SIZE.height * scale,
          padding: 44 * scale,
          backgroundColor: COLORS.background,
        }}
      >
        <View
          className="flex-1 items-center"
          style={{ borderWidth: 3 * scale, borderColor: COLORS.seal, paddingBottom: 48 * scale }}
        >
          <View
            className="flex-1 justify-center"
            style={{ width: CONTENT_WIDTH * scale, gap: 44 * scale }}
          >
            <View style={{ gap: 24 * scale }}>
              <View className="flex-row justify-center" style={{ gap: CELL_GAP * scale }}>
                {characters.map((character, index) => (
                  <PracticeGrid key={index} size={cellSize * scale}>
                    <CharacterCell character={character} size={cellSize * scale} face="serifBold" />
                  </PracticeGrid>
                ))}
              </View>
              {reading !== null && (
                <AppText face="serif" color="foregroundMuted" style={createTextStyle(56)}>
                  {reading}
                </AppText>
              )}
            </View>
            <View>
              {mode !== 'en' && (
                <AppText face="serif" style={createTextStyle(48)}>
                  {getChineseText(meaning, script)}
                </AppText>
              )}
              {mode !== 'zh' && (
                <AppText face="serif" style={createTextStyle(38)}>
                  {meaning.en}
                </AppText>
              )}
            </View>
            {citation && (
              <View
                className="items-center"
                style={{
                  borderTopWidth: 3 * scale,
                  borderColor: COLORS.goldOutline,
                  paddingTop: 44 * scale,
                  gap: 10 * scale,
                }}
              >
                <CitedLine
                  name={name}
                  citation={citation}
                  style={createTextStyle(computeLineFontSize(citation))}
                />
                {mode !== 'zh' && (
                  <AppText face="serif" color="foregroundMuted" style={createTextStyle(32)}>
                    {citation.line.en}
                  </AppText>
                )}
                <AppText color="gold" style={createTextStyle(30)}>
                  {formatAttribution(i18n, citation, preferences)}
                </AppText>
              </View>
            )}
          </View>
          <Seal size={80 * scale} />
        </View>
      </View>
    </ThemeContext>
  );
}
