import { callApi } from '@/api/client';
import type { Schemas } from '@/api/types';
import { showSnackbar } from '@/store/snackbar';
import { useApiMutation, type ApiMutation } from './useApiMutation';

export function useCreateReport(): ApiMutation<Schemas['CreateReportRequest']> {
  return useApiMutation({
    mutationFn: (body: Schemas['CreateReportRequest']) => callApi('post', '/reports', { body }),
    changes: [],
    onSuccess: () => showSnackbar('Report sent. Thank you.'),
  });
}
