import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useReferenceForm } from '@/hooks/navigate/useReferenceForm';
import { useReferenceLookup } from '@/hooks/navigate/useReferenceLookup';

import { PasteField } from './PasteField';
import { PointChoiceSheet } from './PointChoiceSheet';
import { ReferenceFieldsCard } from './ReferenceFieldsCard';
import { TargetForm } from './TargetForm';

export function ReferenceTargetScreen(): ReactElement {
  const { t } = useTranslation();
  const lookup = useReferenceLookup();
  const form = useReferenceForm({ onChange: lookup.handleClear, onSubmit: lookup.handleLookUp });
  return (
    <>
      <TargetForm
        result={
          lookup.failure && (
            <Banner
              tone={lookup.isUnavailable ? 'warning' : 'danger'}
              icon={lookup.isUnavailable ? 'cloud-offline-outline' : 'alert-circle-outline'}
              {...lookup.failure}
            />
          )
        }
        isBusy={form.isSubmitting}
        onSubmit={form.fields.handleSubmit}
      >
        <PasteField
          label={t('referenceForm.text')}
          placeholder={t('navigate.example', { text: 'EV6 S78D1 m1234' })}
          autoCapitalize='characters'
          value={form.text}
          error={form.textError}
          onChangeText={form.handleTextChange}
          onSubmitEditing={form.fields.handleSubmit}
        />
        <ReferenceFieldsCard fields={form.fields} />
      </TargetForm>
      <PointChoiceSheet
        isOpen={lookup.isChoosing}
        points={lookup.points}
        onChoose={lookup.handleChoose}
        onDismiss={lookup.handleDismissChoice}
      />
    </>
  );
}
