import { IconButton } from '@tabimikan/ui';
import { BookmarkSimpleIcon } from 'phosphor-react-native/src/icons/BookmarkSimple';
import type { ReactElement } from 'react';
import { PHRASE_STRINGS } from './phrase.strings';

export interface BookmarkButtonProps {
  isBookmarked: boolean;
  onToggle(): void;
  variant?: 'plain' | 'surface';
}

export function BookmarkButton({
  isBookmarked,
  onToggle,
  variant = 'plain',
}: BookmarkButtonProps): ReactElement {
  return (
    <IconButton
      icon={BookmarkSimpleIcon}
      iconWeight={isBookmarked ? 'fill' : 'regular'}
      iconColor={isBookmarked ? 'brand' : undefined}
      label={isBookmarked ? PHRASE_STRINGS.removeBookmark : PHRASE_STRINGS.addBookmark}
      variant={variant}
      onPress={onToggle}
    />
  );
}
