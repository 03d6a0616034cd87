import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SelectableCard } from '@/components/ui/SelectableCard';
import { Sheet } from '@/components/ui/Sheet';
import {
  COORDINATE_FORMATS,
  type CoordinateFormat,
  formatCoordinates,
} from '@/domain/geometry/formatCoordinates';

const EXAMPLE_POINT = { lat: 59.91387, lon: 10.75225 };

interface CoordinateFormatRowProps {
  value: CoordinateFormat;
  onChange(format: CoordinateFormat): void;
}

export function CoordinateFormatRow({ value, onChange }: CoordinateFormatRowProps): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function handleSelect(format: CoordinateFormat): void {
    onChange(format);
    setIsSheetOpen(false);
  }

  return (
    <>
      <ListRow
        icon='compass-outline'
        title={t('settings.coordinateFormat')}
        caption={t(`settings.${value}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t('settings.coordinateFormat')}
        caption={t('settings.coordinateFormatCaption')}
        onDismiss={() => setIsSheetOpen(false)}
      >
        {COORDINATE_FORMATS.map((format) => (
          <SelectableCard
            key={format}
            role='radio'
            aria-checked={format === value}
            isSelected={format === value}
            onPress={() => handleSelect(format)}
          >
            <View style={styles.text}>
              <AppText variant='bodyStrong'>{t(`settings.${format}`)}</AppText>
              <AppText variant='caption' color='textSecondary' isTabular>
                {formatCoordinates(EXAMPLE_POINT, format)}
              </AppText>
            </View>
            {format === value && <Icon name='checkmark-circle' size={26} color='primary' />}
          </SelectableCard>
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
