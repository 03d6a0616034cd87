import { useServices } from '@/services/ServicesContext';
import { reportUnexpectedError } from '@/store/thunks/reportUnexpectedError';

import { useAppDispatch } from '../common/useAppStore';

const NLOD_URL = 'https://data.norge.no/nlod/no/1.0';

interface About {
  version: string;
  handleOpenDataLicense(): void;
}

export function useAbout(): About {
  const dispatch = useAppDispatch();
  const { system } = useServices();
  return {
    version: system.appVersion,
    handleOpenDataLicense: () =>
      system.openUrl(NLOD_URL).catch((error) => dispatch(reportUnexpectedError(error))),
  };
}
