import { useTranslation } from 'react-i18next';

import { createSavedTarget } from '@/domain/routing/target';
import type { SavedReference } from '@/domain/saved/savedReference';
import { summarizeReference } from '@/domain/saved/summarizeReference';
import { useServices } from '@/services/ServicesContext';
import { selectPositionWording } from '@/store/selectors/savedSelectors';
import { selectHasAccess } from '@/store/slices/sessionSlice';

import { useDeleteReferences } from './useDeleteReferences';
import { useFailureReport } from './useFailureReport';
import { useAppSelector } from '../common/useAppStore';
import { useStartGuidance } from '../navigate/useStartGuidance';

interface SavedDetail {
  /** Without a valid license, a reference can only be viewed and exported. */
  hasAccess: boolean;
  handleNavigate(): void;
  handleShare(): void;
  handleDelete(): void;
}

export function useSavedDetail(reference: SavedReference): SavedDetail {
  const { t } = useTranslation();
  const { share } = useServices();
  const { awaitOperation } = useFailureReport();
  const deleteReferences = useDeleteReferences();
  const startGuidance = useStartGuidance();
  const wording = useAppSelector(selectPositionWording);
  const hasAccess = useAppSelector(selectHasAccess);

  function handleShare(): void {
    const text = [reference.name, ...summarizeReference(reference, wording)].join('\n');
    void awaitOperation(share.shareText(text), t('export.shareFailed'));
  }

  return {
    hasAccess,
    handleNavigate: () => startGuidance(createSavedTarget(reference)),
    handleShare,
    handleDelete: () => deleteReferences([reference]),
  };
}
