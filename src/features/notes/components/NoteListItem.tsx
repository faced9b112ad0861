import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SurnameGlyph } from '@/catalog/components/SurnameGlyph';
import { SurnameHeading } from '@/catalog/components/SurnameHeading';
import { getSurname } from '@/catalog/surnames';
import { getSurnameLabel } from '@/catalog/surnameText';
import { Card } from '@/design-system/components/Card';
import { Icon } from '@/design-system/components/Icon';
import { IconButton } from '@/design-system/components/IconButton';
import { Touchable } from '@/design-system/components/Touchable';
import { useIsCompact } from '@/design-system/hooks/useIsCompact';
import { useTheme } from '@/design-system/theme/ThemeContext';
import { useOpenDetail } from '@/routes/useOpenDetail';
import { NotePreview } from '@/user-data/components/NotePreview';
import { useDeleteWithUndo } from '@/user-data/hooks';
import type { Note } from '@/user-data/notes';

const GLYPH_SIZE = 40;

export const NoteListItem = memo(function NoteListItem({ note }: { note: Note }): ReactElement {
  const { t } = useTranslation('notes');
  const { script } = useTheme();
  const isCompact = useIsCompact();
  const openDetail = useOpenDetail();
  const deleteWithUndo = useDeleteWithUndo();
  const surname = getSurname(note.surnameId);
  const surnameLabel = getSurnameLabel(surname, script);

  return (
    <Card className="grow">
      <View className="flex-row items-center border-b border-outline pr-0.5">
        <Touchable
          aria-label={surnameLabel}
          onPress={() => openDetail(surname)}
          className="flex-1 flex-row items-center gap-2 py-2 pl-3"
        >
          <SurnameGlyph surname={surname} size={GLYPH_SIZE} color="accent" />
          <View className="shrink">
            <SurnameHeading surname={surname} />
          </View>
          {!isCompact && <Icon name="chevron-forward" size="small" color="foregroundSubtle" />}
        </Touchable>
        <IconButton
          icon="trash-outline"
          variant="plain"
          color="foregroundSubtle"
          label={`${t('deleteNote')}, ${surnameLabel}`}
          onPress={() => deleteWithUndo('note', () => ({ notes: [note.id] }))}
        />
      </View>
      <NotePreview note={note} />
    </Card>
  );
});
