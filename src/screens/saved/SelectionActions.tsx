import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExportProgressDialog } from '@/components/saved/ExportProgressDialog';
import { ActionBar } from '@/components/ui/ActionBar';
import { ActionMenu, type MenuAction } from '@/components/ui/ActionMenu';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import type { SavedReference } from '@/domain/saved/savedReference';
import { formatCounts } from '@/formatters/formatCounts';
import { useAppSelector } from '@/hooks/common/useAppStore';
import { useDeleteReferences } from '@/hooks/saved/useDeleteReferences';
import { useExport } from '@/hooks/saved/useExport';
import { selectHasAccess } from '@/store/slices/sessionSlice';
import { SPACING, TAB_BAR_OVERHANG } from '@/theme/metrics';

/** What the user can do with the selected `references`. */
export function SelectionActions({ references }: { references: SavedReference[] }): ReactElement {
  const { t } = useTranslation();
  const exportControl = useExport();
  const deleteReferences = useDeleteReferences();
  const hasAccess = useAppSelector(selectHasAccess);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isEmpty = references.length === 0;

  const exportAction: MenuAction = {
    icon: 'images-outline',
    label: t('export.kmz'),
    onPress: () => exportControl.startExport(references, 'kmz'),
  };
  const deleteAction: MenuAction = {
    icon: 'trash-outline',
    label: t('saved.deleteSelected'),
    isDestructive: true,
    onPress: () => deleteReferences(references),
  };

  return (
    <View style={styles.bar}>
      <ActionBar
        trailing={
          <IconButton
            variant='square'
            icon='ellipsis-horizontal'
            label={t('saved.moreActions')}
            isDisabled={isEmpty}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      >
        <Button
          icon='share-outline'
          label={t('export.kml')}
          isDisabled={isEmpty}
          onPress={() => exportControl.startExport(references, 'kml')}
        />
      </ActionBar>
      <ActionMenu
        isOpen={isMenuOpen}
        title={formatCounts(references, t)}
        actions={hasAccess ? [exportAction, deleteAction] : [exportAction]}
        onDismiss={() => setIsMenuOpen(false)}
      />
      <ExportProgressDialog control={exportControl} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: TAB_BAR_OVERHANG - SPACING.xs },
});
