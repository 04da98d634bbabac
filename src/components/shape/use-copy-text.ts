import { useMutation } from '@tanstack/react-query';
import { useServices } from '@/application/core/use-services';
import { showToast } from '@/ui/toast';

interface CopyRequest {
  text: string;
  successMessage: string;
}

export function useCopyText(): (request: CopyRequest) => void {
  const { clipboard } = useServices();
  return useMutation({
    mutationFn: ({ text }: CopyRequest) => clipboard.copyText(text),
    onSuccess: (_result, { successMessage }) => showToast('success', successMessage),
  }).mutate;
}
