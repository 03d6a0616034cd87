import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { usePointForm } from '@/hooks/navigate/usePointForm';

import { PasteField } from './PasteField';
import { PointMap } from './PointMap';
import { PointPreview } from './PointPreview';
import { SavedTargetPicker } from './SavedTargetPicker';
import { TargetForm } from './TargetForm';

export function PointTargetScreen(): ReactElement {
  const { t } = useTranslation();
  const form = usePointForm();
  const [isChoosingSaved, setIsChoosingSaved] = useState(false);

  if (isChoosingSaved) {
    return (
      <SavedTargetPicker
        onChoose={form.handleChooseSaved}
        onClose={() => setIsChoosingSaved(false)}
      />
    );
  }
  return (
    <TargetForm
      result={form.target && <PointPreview target={form.target} />}
      onSubmit={form.handleSubmit}
    >
      <PasteField
        label={t('pointForm.text')}
        placeholder={t('navigate.example', { text: '59.91273, 10.74609' })}
        autoCapitalize='none'
        keyboardType='numbers-and-punctuation'
        value={form.text}
        error={form.error}
        onChangeText={form.handleTextChange}
        onSubmitEditing={form.handleSubmit}
      />
      <PointMap
        target={form.target}
        isCameraReleased={form.isCameraReleased}
        onCameraChange={form.handleCameraChange}
        onLongPress={form.handleLongPress}
      />
      <Button
        isCompact
        variant='tonal'
        icon='bookmark-outline'
        label={t('pointForm.chooseSaved')}
        onPress={() => setIsChoosingSaved(true)}
      />
    </TargetForm>
  );
}
