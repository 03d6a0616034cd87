import { lightFormat } from 'date-fns/lightFormat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/saved/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Touchable } from '@/components/ui/Touchable';
import type { SavedReference } from '@/domain/saved/savedReference';
import { joinDetails } from '@/domain/text/joinDetails';
import { useDescribePosition } from '@/hooks/saved/useDescribePosition';
import { MAIN_ACTION_HEIGHT, SPACING } from '@/theme/metrics';

interface SavedRowProps {
  reference: SavedReference;
  isSelected: boolean;
  onPress(id: string, isSelected: boolean): void;
  onToggle(id: string, isSelected: boolean): void;
}

export function SavedRow({
  reference,
  isSelected,
  onPress,
  onToggle,
}: SavedRowProps): ReactElement {
  const { t } = useTranslation();
  const describePosition = useDescribePosition();
  const { id, name, createdAt, photos, position } = reference;
  const { coordinates, marks } = describePosition(position);

  // The checkbox lies on the card and not in it, so that a screen reader reaches both.
  return (
    <View style={styles.row}>
      <SelectableCard
        isSelected={isSelected}
        onPress={() => onPress(id, isSelected)}
        onLongPress={() => onToggle(id, isSelected)}
      >
        <Thumbnail photo={photos.at(0)} />
        <View style={styles.text}>
          <AppText variant='action' numberOfLines={2}>
            {name}
          </AppText>
          <AppText variant='label'>{position.road?.referenceText || coordinates}</AppText>
          <AppText variant='caption' color='textSecondary'>
            {joinDetails([
              lightFormat(createdAt, 'HH:mm'),
              photos.length > 0 && t('saved.photoCount', { count: photos.length }),
            ])}
          </AppText>
          {marks.map((mark) => (
            <AppText key={mark} variant='label' color='warning'>
              {mark}
            </AppText>
          ))}
        </View>
      </SelectableCard>
      <Touchable
        role='checkbox'
        aria-checked={isSelected}
        aria-label={t('saved.select', { name })}
        onPress={() => onToggle(id, isSelected)}
        style={styles.checkbox}
      >
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'primary' : 'textSecondary'}
        />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
  text: { flex: 1, marginRight: SPACING.xxl },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: MAIN_ACTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
