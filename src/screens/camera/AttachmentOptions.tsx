import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Thumbnail } from '@/components/saved/Thumbnail';
import { AppText } from '@/components/ui/AppText';
import { IconCircle } from '@/components/ui/IconCircle';
import { SearchField } from '@/components/ui/SearchField';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SelectableCard } from '@/components/ui/SelectableCard';
import type { GeoPoint } from '@/domain/geometry/point';
import { findNearestReferences } from '@/domain/saved/findNearestReferences';
import { searchReferences } from '@/domain/saved/searchReferences';
import { joinDetails } from '@/domain/text/joinDetails';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useFormatters } from '@/hooks/common/useFormatters';
import { selectSavedReferences } from '@/store/slices/savedSlice';

/** The search finds the references that are further away. */
const MAX_OPTION_COUNT = 5;

interface AttachmentOptionsProps {
  origin: GeoPoint;
  /** Null is a new reference. */
  selectedId: string | null;
  onSelect(savedRefId: string | null): void;
}

export function AttachmentOptions({
  origin,
  selectedId,
  onSelect,
}: AttachmentOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const [query, setQuery] = useState('');
  const references = useAppSelector(selectSavedReferences);
  const options = findNearestReferences(
    searchReferences(references, query),
    origin,
    MAX_OPTION_COUNT,
  );
  return (
    <>
      <AppText role='heading' variant='heading'>
        {t('camera.attachTitle')}
      </AppText>
      <SelectableCard isSelected={selectedId === null} onPress={() => onSelect(null)}>
        <IconCircle name='add' />
        <AppText variant='bodyStrong' style={styles.text}>
          {t('camera.newReference')}
        </AppText>
      </SelectableCard>
      {references.length > 0 && <SectionLabel>{t('camera.nearest')}</SectionLabel>}
      {references.length > MAX_OPTION_COUNT && (
        <SearchField label={t('saved.search')} value={query} onChangeText={setQuery} />
      )}
      {options.map(({ reference, distanceMeters }) => (
        <SelectableCard
          key={reference.id}
          isSelected={reference.id === selectedId}
          onPress={() => onSelect(reference.id)}
        >
          <Thumbnail photo={reference.photos.at(0)} />
          <View style={styles.text}>
            <AppText variant='bodyStrong' numberOfLines={2}>
              {reference.name}
            </AppText>
            <AppText variant='caption' color='textSecondary'>
              {joinDetails([
                formatDistance(distanceMeters),
                reference.position.road?.referenceText,
              ])}
            </AppText>
          </View>
        </SelectableCard>
      ))}
      {query !== '' && options.length === 0 && (
        <AppText color='textSecondary' isCentered>
          {t('saved.noMatchesTitle')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
