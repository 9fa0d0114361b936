import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useErrorToast } from '../context/ToastContext';

interface ToggleOptions {
  /** Names what is toggled, such as "like/POST_ID". Requests with one key are sent in order. */
  key: string;
  /** Writes the value to the cached queries. It must tolerate the value that they already have. */
  writeCache(isOn: boolean): void;
  sendRequest(isOn: boolean): Promise<unknown>;
  /** Runs after the last of several rapid toggles. */
  onSettled?(): void;
}

/** For likes, follows and favourites: responds at once, and rolls back when the request fails. */
export function useOptimisticToggle(options: ToggleOptions): (isOn: boolean) => void {
  const queryClient = useQueryClient();
  const showError = useErrorToast();
  const mutationKey = ['toggle', options.key];
  const isLastToggle = () => queryClient.isMutating({ mutationKey }) === 1;

  const { mutate } = useMutation({
    mutationKey,
    scope: { id: options.key },
    mutationFn: options.sendRequest,
    onError(error, isOn) {
      if (isLastToggle()) {
        options.writeCache(!isOn);
        // After several toggles, only the server knows which of them took effect.
        void queryClient.invalidateQueries();
        showError(error);
      }
    },
    onSettled() {
      if (isLastToggle()) {
        options.onSettled?.();
      }
    },
  });

  return isOn => {
    options.writeCache(isOn);
    mutate(isOn);
  };
}
